import { useEffect, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import Spinner from '../../../components/Spinner';
import { chatTitle } from '../../../controllers/chat/wording';
import { useOnline } from '../../../repository/connection';
import Divider from './Divider';
import MessageRow from './MessageRow';
import { useOpeningSeq } from './use-opening-seq';
import { useTimeline } from './use-timeline';

const idOf = (message) => message.id;
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const PADDING = { paddingVertical: 8 };

const Timeline = ({ ref, chat, log, unreadId, actions, onAtLatest }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const openAt = useOpeningSeq(chat);
  const { rows, highlightedSeq, hasNewer, atLatest, listKey, listProps, jumpTo, showNewer, showLatest } = useTimeline(
    log,
    openAt,
  );
  useImperativeHandle(ref, () => ({ jumpTo, showLatest }));
  useEffect(() => onAtLatest(atLatest), [atLatest, onAtLatest]);

  if (rows.length === 0) {
    if (log.error) return <ErrorState error={log.error} onRetry={log.refetch} />;
    if (log.isLoading) return <Spinner className="flex-1" />;
    return (
      <View className="flex-1 overflow-hidden">
        <EmptyState icon="hand-left-outline" message={t('chat.sayHello', { name: chatTitle(chat) })} />
      </View>
    );
  }

  const older = online ? (
    <Spinner className="p-4" animating={log.isLoadingOlder} />
  ) : (
    <Divider text={t('chat.olderNeedConnection')} />
  );
  return (
    <View className="flex-1">
      <FlatList
        key={listKey}
        inverted
        data={rows}
        keyExtractor={idOf}
        windowSize={9}
        scrollEventThrottle={100}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_PLACE}
        contentContainerStyle={PADDING}
        onEndReachedThreshold={1.5}
        onEndReached={() => log.hasOlder && log.loadOlder()}
        ListFooterComponent={log.hasOlder ? older : null}
        ListHeaderComponent={
          hasNewer ? <Button variant="text" title={t('chat.showNewer')} onPress={showNewer} /> : null
        }
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            earlier={rows[index + 1]}
            peerName={chat.peer ? chatTitle(chat) : null}
            isFirstUnread={item.id === unreadId}
            isHighlighted={item.seq === highlightedSeq}
            actions={actions}
          />
        )}
        {...listProps}
      />
      {!atLatest && (
        <IconButton
          icon="chevron-down"
          variant="quiet"
          label={t('chat.goToLatest')}
          badge={chat.unread}
          className="absolute bottom-3 end-3 border border-field-border"
          onPress={showLatest}
        />
      )}
    </View>
  );
};

export default Timeline;
