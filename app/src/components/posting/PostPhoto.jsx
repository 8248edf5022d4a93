import { useTranslation } from 'react-i18next';
import { useDataSaver } from '../../repository/device-settings';
import PhotoViewer from '../PhotoViewer';
import Picture from '../Picture';
import Touchable from '../Touchable';
import { useSheet } from '../use-sheet';

/** A photo that opens when tapped. It is the small copy if `thumb` says so, or the data saver is on. */
const PostPhoto = ({ url, thumb, isPrivate, className = 'aspect-[4/3] w-full' }) => {
  const { t } = useTranslation();
  const isSaving = useDataSaver();
  const [viewer, openViewer] = useSheet();
  return (
    <>
      <Touchable label={t('common.photo')} onPress={() => openViewer(PhotoViewer, { photos: [{ url }], isPrivate })}>
        <Picture thumb={thumb || isSaving} url={url} isPrivate={isPrivate} className={`rounded-card ${className}`} />
      </Touchable>
      {viewer}
    </>
  );
};

export default PostPhoto;
