import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { toastError } from '../../../helpers/toast';

/** Where a row comes to rest. The list is inverted, so 1 is the top. */
export const [MIDDLE, TOP] = [0.5, 0.9];

const NEWER_ROWS = 40;
const AWAY_OFFSET = 120;
const HIGHLIGHT_MS = 1600;
const SETTLE_MS = 60;

/**
 * Where an inverted list of messages stands, starting at `openAt`. Rows differ in height, so a list can scroll only to those it has drawn.
 * To reach an old message it is therefore cut short, at `newestId`, a few rows below that message.
 */
export const useTimeline = ({ messages, isLoading, loadBackTo }, openAt) => {
  const list = useRef();
  const lastTarget = useRef();
  const [newestId, setNewestId] = useState(null);
  const [target, setTarget] = useState(null);
  const [highlightedSeq, setHighlightedSeq] = useState(null);
  const [scrolledAway, setScrolledAway] = useState(false);

  const cut = newestId
    ? Math.max(
        0,
        messages.findIndex(({ id }) => id === newestId),
      )
    : 0;
  const rows = useMemo(() => (cut ? messages.slice(cut) : messages), [messages, cut]);
  const targetIndex = target ? messages.findIndex(({ seq }) => seq === target.seq) : -1;
  const wantedNewestId = targetIndex > NEWER_ROWS ? messages[targetIndex - NEWER_ROWS].id : null;

  const goTo = useCallback(
    (wanted) => {
      setTarget(wanted);
      loadBackTo(wanted.seq).catch((error) => {
        setTarget(null);
        if (wanted.highlight) toastError(error);
      });
    },
    [loadBackTo],
  );

  useEffect(() => {
    if (openAt && !isLoading) goTo(openAt);
  }, [openAt, isLoading, goTo]);

  useEffect(() => {
    if (targetIndex < 0) return undefined;
    if (newestId !== wantedNewestId) return setNewestId(wantedNewestId);
    const timer = setTimeout(() => {
      lastTarget.current = target;
      setTarget(null);
      if (target.highlight) setHighlightedSeq(target.seq);
      list.current?.scrollToIndex({ index: targetIndex - cut, viewPosition: target.viewPosition, animated: false });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [target, targetIndex, cut, newestId, wantedNewestId]);

  useEffect(() => {
    const timer = highlightedSeq && setTimeout(() => setHighlightedSeq(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedSeq]);

  return {
    rows,
    highlightedSeq,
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
        setTarget(lastTarget.current);
      },
    },
    jumpTo: ({ seq }) => seq && goTo({ seq, viewPosition: MIDDLE, highlight: true }),
    showNewer: () => setTarget({ seq: rows[0].seq, viewPosition: TOP }),
    showLatest: () => {
      setTarget(null);
      setNewestId(null);
      setScrolledAway(false);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  };
};
