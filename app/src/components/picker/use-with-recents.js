import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickerStore } from '../../repository/picker';
import { itemsById } from './sections';

/** The sections, after one of recent picks. That one is read once, so that nothing moves under the user's thumb. */
export const useWithRecents = (kind, sections) => {
  const { t } = useTranslation();
  const [ids] = useState(() => usePickerStore.getState().recents[kind]);
  return useMemo(() => {
    const known = itemsById(sections);
    const items = ids.map((id) => known.get(id)).filter(Boolean);
    return items.length
      ? [{ key: 'recent', title: t('picker.recent'), icon: 'time-outline', items }, ...sections]
      : sections;
  }, [ids, sections, t]);
};
