import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { fetchPrivateMedia } from '../../../controllers/media';
import { shareFile } from '../../../helpers/share';
import { toastError } from '../../../helpers/toast';

/** Hands a PDF to whichever app on the phone can show it. */
const DocumentButton = ({ file: { url, type }, number }) => {
  const { t } = useTranslation();
  const name = `${url.split('/').at(-1)}.${type.split('/').at(-1)}`;
  const open = useMutation({
    mutationFn: async () => shareFile({ name, type, uri: await fetchPrivateMedia(url) }),
    onError: toastError,
  });
  return (
    <Button
      small
      variant="tint"
      icon="document-text-outline"
      title={t('moderation.document', { number })}
      loading={open.isPending}
      onPress={open.mutate}
    />
  );
};

export default DocumentButton;
