import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import { openMenu } from '../../components/dialogs';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { formatDateTime } from '../../helpers/format';
import { openPath } from '../../helpers/links';
import { personName } from '../../helpers/person-name';
import { contentOf } from './items';
import { targetIcon, targetName, verdictsOf } from './targets';

/** One case. `onBlock` is given for platform moderators only. */
const QueueCard = ({ item, onJudge, onBlock }) => {
  const { t } = useTranslation();
  const { kind, targetType, author, preview, reports, reportCount } = item;
  const Content = contentOf(item);
  const verdicts = verdictsOf(item);
  const complaints = reports.map(({ reason, note }) =>
    [t(`report.reasons.${reason}`), note].filter(Boolean).join(' · '),
  );
  const mayBlock = onBlock && author && !author.isDeleted && !['user', 'order'].includes(targetType);
  const showMenu = () =>
    openMenu({
      items: [
        {
          icon: 'ban-outline',
          label: t('moderation.blockNamed', { name: author.name }),
          destructive: true,
          onPress: () => onBlock(author),
        },
      ],
    });

  return (
    <View role="article" className="gap-3 border-b-8 border-hairline p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-card bg-tint">
          <Icon name={targetIcon(targetType)} size={20} color="onTint" />
        </View>
        <View className="flex-1">
          <Text bold color="heading">
            {[targetName(targetType), preview.communityName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="meta">
            {[author && personName(author), formatDateTime(item.createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {mayBlock && (
          <IconButton
            icon="ellipsis-horizontal"
            size={18}
            color="secondary"
            className="-me-3"
            label={t('common.options')}
            onPress={showMenu}
          />
        )}
      </View>
      <View className="gap-2 rounded-card border border-field-border bg-field p-3">
        <Content item={item} />
        {Boolean(preview.link) && (
          <Button
            small
            variant="text"
            icon="open-outline"
            title={t('moderation.open')}
            className="-my-2 -ms-4 self-start"
            onPress={() => openPath(preview.link)}
          />
        )}
      </View>
      {kind === 'report' && (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-2 pb-1">
            <Tag
              tone="error"
              icon="flag"
              label={reportCount > 0 ? t('moderation.reports', { count: reportCount }) : t('moderation.stalled')}
            />
            {item.isHidden && <Tag tone="warning" icon="eye-off-outline" label={t('moderation.hidden')} />}
          </View>
          {[...new Set(complaints)].map((complaint) => (
            <Text key={complaint} color="secondary">
              {complaint}
            </Text>
          ))}
        </View>
      )}
      <View className="flex-row gap-2">
        {['reject', 'approve'].map((action) => (
          <Button
            small
            key={action}
            className="flex-1"
            variant={action === 'approve' ? 'primary' : 'quiet'}
            title={t(`moderation.verdicts.${verdicts[action]}.action`)}
            onPress={() => onJudge(item, action)}
          />
        ))}
      </View>
    </View>
  );
};

export default QueueCard;
