import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEST_KIND } from '../../../../domain/notifications/modules.js';
import ModuleIcon from '../../components/notifications/ModuleIcon';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { markInboxRead } from '../../controllers/alerts';
import { wordAlert } from '../../helpers/alert-wording';
import { formatWhen } from '../../helpers/format';
import { openPath } from '../../helpers/links';

const InboxRow = ({ item }) => {
  const { t } = useTranslation();
  const { id, module, kind, link, read, silencedBy, createdAt } = item;
  const { title, body } = wordAlert(item);

  const open = () => {
    if (!read) markInboxRead({ ids: [id] });
    openPath(kind === TEST_KIND ? `/notifications/settings/${module}` : link);
  };

  return (
    <Touchable className="flex-row gap-3 border-b border-hairline px-4 py-3" onPress={open}>
      <ModuleIcon module={module} dimmed={Boolean(silencedBy)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="title" bold={!read} className="flex-1" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta">{formatWhen(createdAt)}</Text>
          {!read && (
            <View
              role="img"
              aria-label={t('notifications.inbox.unread')}
              className="h-2.5 w-2.5 rounded-full bg-primary"
            />
          )}
        </View>
        {Boolean(body) && (
          <Text color={read ? 'secondary' : 'body'} numberOfLines={3}>
            {body}
          </Text>
        )}
        {Boolean(silencedBy) && (
          <Tag
            className="mt-1"
            icon="notifications-off-outline"
            label={t(`notifications.silencedBy.${silencedBy}`, {
              module: t(`notifications.modules.${module}`),
              kind: t(`alertKinds.${module}.${kind}`),
            })}
          />
        )}
      </View>
    </Touchable>
  );
};

export default memo(InboxRow);
