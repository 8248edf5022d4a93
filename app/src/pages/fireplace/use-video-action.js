import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import ReportSheet from '../../components/ReportSheet';
import { useDeleteVideo } from '../../controllers/fireplace';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';

/** A menu item: Delete for one's own video, and Report for anyone else's. */
export const useVideoAction = ({ id, uploaderId }, { openSheet, onDeleted }) => {
  const { t } = useTranslation();
  const me = useMe();
  const deletion = useDeleteVideo();

  if (uploaderId !== me?.id) {
    const onPress = () => openSheet(ReportSheet, { targetType: 'video', targetId: id });
    return { icon: 'flag-outline', label: t('fireplace.report'), onPress };
  }
  const onPress = async () => {
    const isSure = await confirm({ title: t('fireplace.deleteTitle'), action: t('common.delete'), destructive: true });
    if (isSure) await deletion.mutateAsync(id).then(onDeleted, toastError);
  };
  return { icon: 'trash-outline', label: t('common.delete'), destructive: true, onPress };
};
