import { useTranslation } from 'react-i18next';
import { decideShare } from '../../../../../domain/tasks/rounds.js';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { setMyShareDone } from '../../../controllers/tasks/rounds';
import { formatMoney } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';

/** The user's own tick, within reach of the thumb. */
const MyShare = ({ round, me }) => {
  const { t } = useTranslation();
  const { myStatus, amountMinor, currency } = round;
  const set = (done) => setMyShareDone(round, me, done).catch(toastError);

  if (myStatus === 'missing') {
    const title = amountMinor ? t('rounds.iPaid', { amount: formatMoney(amountMinor, currency) }) : t('rounds.iDid');
    return <Button icon="checkmark" title={title} onPress={() => set(true)} />;
  }
  const isWaiting = myStatus === 'waiting';
  const mayUndo = !decideShare(round, { id: me.id, status: myStatus }, me, false).error;
  return (
    <Notice
      tone={isWaiting ? 'warning' : 'tint'}
      icon={isWaiting ? 'time-outline' : 'checkmark-circle'}
      message={t(isWaiting ? 'rounds.mineWaiting' : 'rounds.mineCounted')}
      end={mayUndo && <Button small variant="text" title={t('common.undo')} onPress={() => set(false)} />}
    />
  );
};

export default MyShare;
