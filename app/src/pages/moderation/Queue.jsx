import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import ReasonSheet from '../../components/posting/ReasonSheet';
import { useSheet } from '../../components/use-sheet';
import { judge, judgeAccount, useQueue } from '../../controllers/moderation';
import { toast } from '../../helpers/toast';
import QueueCard from './QueueCard';
import { verdictsOf } from './targets';

const HARSH = ['reject', 'remove', 'block', 'refund'];

const Queue = ({ scopeId, isPlatformModerator }) => {
  const { t } = useTranslation();
  const queue = useQueue(scopeId);
  const [sheet, openSheet] = useSheet();

  const ask = (verdict, act, title) =>
    openSheet(ReasonSheet, {
      title: title ?? t(`moderation.verdicts.${verdict}.action`),
      action: t(`moderation.verdicts.${verdict}.action`),
      message: t(`moderation.verdicts.${verdict}.effect`),
      destructive: HARSH.includes(verdict),
      onConfirm: (reason) => act(reason).then(() => toast(t('moderation.done'))),
    });
  const askToJudge = (item, action) => ask(verdictsOf(item)[action], (reason) => judge(item.id, action, reason));
  const askToBlock = ({ id, name }) =>
    ask('block', (reason) => judgeAccount(id, 'block', reason), t('moderation.blockNamed', { name }));

  return (
    <>
      <PagedList
        query={queue}
        renderItem={({ item }) => (
          <QueueCard item={item} onJudge={askToJudge} onBlock={isPlatformModerator && askToBlock} />
        )}
        empty={{ icon: 'checkmark-done-outline', message: t('moderation.emptyQueue') }}
      />
      {sheet}
    </>
  );
};

export default Queue;
