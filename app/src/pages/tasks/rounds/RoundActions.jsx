import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mayManageRound } from '../../../../../domain/tasks/permissions.js';
import { confirm, openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import { useGoBack } from '../../../components/use-go-back';
import { editRound, setRoundDeleted } from '../../../controllers/tasks/rounds';
import { shareFile, shareText } from '../../../helpers/share';
import { toastError } from '../../../helpers/toast';
import { deleteWithUndo } from '../changes';
import { roundAsFile, roundAsText } from './export';

const RoundActions = ({ chat, round, shares }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();

  const share = () =>
    openMenu({
      title: t('common.share'),
      items: [
        {
          icon: 'chatbubble-outline',
          label: t('rounds.shareText'),
          onPress: () => shareText(roundAsText(round, shares)),
        },
        { icon: 'grid-outline', label: t('rounds.shareCsv'), onPress: () => shareFile(roundAsFile(round, shares)) },
      ],
    }).catch(toastError);

  const end = async () => {
    const question = { title: t('rounds.endTitle'), message: t('rounds.endHint'), action: t('rounds.end') };
    if (await confirm(question)) await editRound(round, { closed: true });
  };

  const remove = async () => {
    const question = { title: t('rounds.deleteTitle'), message: t('rounds.deleteHint'), action: t('common.delete') };
    if (round.paidCount + round.waitingCount > 0 && !(await confirm({ ...question, destructive: true }))) return;
    goBack();
    await deleteWithUndo(setRoundDeleted, round, t('rounds.deleted'));
  };

  const edit = () => navigation.navigate('RoundForm', { id: chat.id, roundId: round.id });
  const manage = () =>
    openMenu({
      items: [
        !round.closed && { icon: 'create-outline', label: t('common.edit'), onPress: edit },
        !round.closed && { icon: 'stop-circle-outline', label: t('rounds.end'), onPress: end },
        { icon: 'trash-outline', label: t('common.delete'), destructive: true, onPress: remove },
      ],
    }).catch(toastError);

  return (
    <>
      <IconButton icon="share-social-outline" label={t('common.share')} disabled={!shares.length} onPress={share} />
      {mayManageRound(round, chat.me) && (
        <IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={manage} />
      )}
    </>
  );
};

export default RoundActions;
