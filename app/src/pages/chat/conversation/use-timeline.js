import { useEffect, useMemo, useRef, useState } from 'react';
import { toastError } from '../../../helpers/toast';

const NEWER_ROWS = 20;
const AWAY_OFFSET = 240;
const HIGHLIGHT_MS = 1600;
const SETTLE_MS = 60;

/**
 * Where an inverted list of messages stands. Rows differ in height, so a list can scroll only to those it has drawn.
 * To reach an old message it is therefore cut short, at `newestId`, a few rows below that message.
 */
export const useTimeline = ({ messages, firstUnreadId, loadBackTo }) => {
  const list = useRef();
  const [newestId, setNewestId] = useState(null);
  const [target, setTarget] = useState(null);
  const [highlightedId, setHighlightedId] = useState(null);
  const [scrolledAway, setScrolledAway] = useState(false);

  const cut = newestId
    ? Math.max(
        0,
        messages.findIndex(({ id }) => id === newestId),
      )
    : 0;
  const rows = useMemo(() => (cut ? messages.slice(cut) : messages), [messages, cut]);
  const targetIndex = target ? messages.findIndex(({ id }) => id === target.id) : -1;
  const wantedNewestId = targetIndex > NEWER_ROWS ? messages[targetIndex - NEWER_ROWS].id : null;

  useEffect(() => {
    if (firstUnreadId) setTarget({ id: firstUnreadId, viewPosition: 0.9 });
  }, [firstUnreadId]);

  useEffect(() => {
    if (targetIndex < 0) return undefined;
    if (newestId !== wantedNewestId) return setNewestId(wantedNewestId);
    const timer = setTimeout(() => {
      setTarget(null);
      if (target.highlight) setHighlightedId(target.id);
      list.current?.scrollToIndex({ index: targetIndex - cut, viewPosition: target.viewPosition, animated: false });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [target, targetIndex, cut, newestId, wantedNewestId]);

  useEffect(() => {
    const timer = highlightedId && setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return {
    rows,
    highlightedId,
    hasNewer: cut > 0,
    atLatest: cut === 0 && !scrolledAway,
    listKey: newestId,
    listProps: {
      ref: list,
      initialNumToRender: newestId || target ? NEWER_ROWS + 8 : 14,
      onScroll: ({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > AWAY_OFFSET),
      // The row is not measured yet, and will be in a moment.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTarget({ id: rows[index].id, viewPosition: 0.5 });
      },
    },
    jumpTo: async ({ id, seq }) => {
      setTarget({ id, viewPosition: 0.5, highlight: true });
      if (seq) await loadBackTo(seq).catch(toastError);
    },
    showNewer: () => setTarget({ id: rows[0].id, viewPosition: 0.9 }),
    showLatest: () => {
      setTarget(null);
      setNewestId(null);
      setScrolledAway(false);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  };
};
