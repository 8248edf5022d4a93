import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import Row from '../../components/Row';
import Spinner from '../../components/Spinner';
import { useDeleteAccount, useExportData } from '../../controllers/profile';
import { toastError } from '../../helpers/toast';

const MyData = () => {
  const { t } = useTranslation();
  const exportData = useExportData({ onError: toastError });
  const deleteAccount = useDeleteAccount({ onError: toastError });

  const askToDelete = async () => {
    const question = {
      title: t('profile.deleteTitle'),
      message: t('profile.deleteHint'),
      action: t('profile.deleteForGood'),
    };
    if (await confirm({ ...question, destructive: true })) deleteAccount.mutate();
  };
  const whileRunning = ({ isPending }) => ({ disabled: isPending, end: isPending ? <Spinner /> : null });

  return (
    <>
      <Row
        icon="download-outline"
        title={t('profile.export')}
        onPress={() => exportData.mutate()}
        {...whileRunning(exportData)}
      />
      <Row
        destructive
        icon="trash-outline"
        title={t('profile.delete')}
        onPress={askToDelete}
        {...whileRunning(deleteAccount)}
      />
    </>
  );
};

export default MyData;
