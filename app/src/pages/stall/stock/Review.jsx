import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { isToBeSaved, reviewEntries } from '../../../../../domain/price-list-review.js';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { confirm } from '../../../components/dialogs';
import { savePriceList } from '../../../controllers/stall-edits';
import { toast, toastError } from '../../../helpers/toast';
import FixSheet from './FixSheet';
import ReviewRow from './ReviewRow';

const SECTIONS = {
  unread: ['unread'],
  changed: ['changed'],
  new: ['new'],
  same: ['same'],
  left: ['ignored', 'repeated'],
};

/** What was read, before any of it is saved. `onSaved` gets the entries that are still unread. */
const Review = ({ entries: read, stall, products, onSaved, onBack, onDone }) => {
  const { t } = useTranslation();
  // A line can hold several products, so its number is no key.
  const [entries, setEntries] = useState(() => read.map((entry, key) => ({ ...entry, key })));
  // Saving changes the products part by part, and the review should not be sorted again for each.
  const [frozen, setFrozen] = useState(null);
  const [fixing, setFixing] = useState(null);
  const [hasFixes, setHasFixes] = useState(false);
  const allowLeaving = useLeaveGuard(hasFixes);

  const known = frozen ?? products;
  const reviewed = useMemo(() => reviewEntries(entries, known), [entries, known]);
  const ready = reviewed.filter(isToBeSaved);
  const sections = Object.entries(SECTIONS)
    .map(([key, states]) => ({ key, data: reviewed.filter(({ state }) => states.includes(state)) }))
    .filter(({ data }) => data.length);

  const replace = (row) => {
    setEntries(entries.flatMap((entry) => (entry.key !== fixing.key ? entry : row ? { ...entry, row } : [])));
    setHasFixes(true);
    setFixing(null);
  };

  const finish = () => {
    allowLeaving();
    onDone();
  };
  const back = async () => {
    const question = { title: t('common.discardTitle'), action: t('common.discard'), destructive: true };
    if (!hasFixes || (await confirm(question))) onBack();
  };

  const save = async () => {
    setFrozen(products);
    try {
      await savePriceList(ready);
      const unread = reviewed.filter(({ state }) => state === 'unread');
      onSaved?.(unread);
      toast(t('myStall.stock.saved', { count: ready.length }));
      if (!unread.length) return finish();
      setEntries(unread);
      setHasFixes(false);
    } catch (error) {
      toastError(error);
    }
    setFrozen(null);
  };

  const footer = ready.length ? (
    <Button title={t('myStall.stock.save', { count: ready.length })} loading={Boolean(frozen)} onPress={save} />
  ) : (
    <Button variant="quiet" title={t('myStall.stock.later')} onPress={finish} />
  );

  return (
    <Screen title={t('myStall.review.title')} subtitle={t('myStall.review.hint')} onBack={back} footer={footer}>
      <SectionList
        sections={sections}
        keyExtractor={({ key }) => String(key)}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={<EmptyState icon="list-outline" message={t('myStall.review.empty')} />}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionTitle title={t(`myStall.review.${key}`, { count: data.length })} />
        )}
        renderItem={({ item }) => <ReviewRow entry={item} currency={stall.currency} onPress={setFixing} />}
      />
      {fixing && <FixSheet entry={fixing} stall={stall} onDone={replace} onClose={() => setFixing(null)} />}
    </Screen>
  );
};

export default Review;
