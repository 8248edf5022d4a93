import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { MIDDLE, TOP } from './use-timeline';

// Catching up on more than this would cost data that the reader may not want to spend.
const MOST_UNREAD_FETCHED = 300;

/** Where a chat opens: at the message that its address names with `?seq=`, else at the first unread one, if any. */
export const useOpeningSeq = ({ unread, readSeq, joinedSeq, lastSeq }) => {
  const named = Number(useRoute().params.seq);
  const [firstUnread] = useState(unread > 0 && Math.max(readSeq, joinedSeq, lastSeq - MOST_UNREAD_FETCHED) + 1);
  return useMemo(() => {
    if (named > 0) return { seq: named, viewPosition: MIDDLE, highlight: true };
    return firstUnread ? { seq: firstUnread, viewPosition: TOP } : null;
  }, [named, firstUnread]);
};
