import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTIFICATION_MODULES } from '../../../../domain/notifications/modules.js';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { markInboxRead } from '../../controllers/alerts';
import { useInbox, useUnreadAlerts } from '../../controllers/inbox';
import InboxRow from './InboxRow';

const renderItem = ({ item }) => <InboxRow item={item} />;

const Inbox = ({ navigation, route }) => {
  const { t } = useTranslation();
  const module = NOTIFICATION_MODULES.find((known) => known === route.params?.module);
  const inbox = useInbox(module);
  const unread = useUnreadAlerts();

  const option = (value, name, count) => ({
    value,
    label: count ? t('notifications.inbox.withCount', { name, count }) : name,
  });
  // Modules with something unread come first, where they can be seen without scrolling.
  const modules = [...NOTIFICATION_MODULES].sort((a, b) => Boolean(unread.modules[b]) - Boolean(unread.modules[a]));
  const filters = [
    option(undefined, t('notifications.inbox.all'), unread.total),
    ...modules.map((name) => option(name, t(`notifications.modules.${name}`), unread.modules[name])),
  ];
  const hasUnread =
    inbox.items.some(({ read }) => !read) ||
    (inbox.hasNextPage && (module ? unread.modules[module] : unread.total) > 0);

  return (
    <Screen
      title={t('notifications.inbox.title')}
      actions={
        <>
          {hasUnread && (
            <IconButton
              icon="checkmark-done-outline"
              label={t('notifications.inbox.readAll')}
              onPress={() => markInboxRead({ upTo: inbox.items[0].createdAt, module })}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('notifications.inbox.settings')}
            onPress={() => navigation.navigate('NotificationSettings', undefined, { pop: true })}
          />
        </>
      }
    >
      <View className="py-1">
        <Chips options={filters} value={module} onChange={(chosen) => navigation.setParams({ module: chosen })} />
      </View>
      <PagedList
        query={inbox}
        items={inbox.items}
        renderItem={renderItem}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.inbox.emptyTitle'),
          message: t('notifications.inbox.empty'),
        }}
      />
    </Screen>
  );
};

export default Inbox;
