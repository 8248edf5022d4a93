import { useTranslation } from 'react-i18next';
import { coverPicture } from '../../../../domain/pictures.js';
import Button from '../../components/Button';
import Picture from '../../components/Picture';
import Row from '../../components/Row';
import { useSetFrameLink } from '../../controllers/frame-links';
import { toastError } from '../../helpers/toast';

/** The other `stall` of a `pair`, `{artistId, frameMakerId}`, with the button that links or unlinks them. */
const LinkRow = ({ stall, pair, isLinked }) => {
  const { t } = useTranslation();
  const setLink = useSetFrameLink(pair, { onError: toastError });
  const title = t(isLinked ? 'gallery.unlink' : 'gallery.link');
  return (
    <Row
      start={<Picture thumb url={stall.photoUrl ?? coverPicture(stall.category)} className="h-12 w-12 rounded-field" />}
      title={stall.name}
      subtitle={stall.landmark}
      end={
        <Button
          small
          variant={isLinked ? 'quiet' : 'primary'}
          title={title}
          label={`${title}: ${stall.name}`}
          loading={setLink.isPending}
          onPress={() => setLink.mutate(!isLinked)}
        />
      }
    />
  );
};

export default LinkRow;
