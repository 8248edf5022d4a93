import { useTranslation } from 'react-i18next';
import { useStall } from '../../controllers/discovery';
import LinkRow from './LinkRow';

/** One who has left the market can still be unlinked. */
const LinkedFrameMaker = ({ pair }) => {
  const { t } = useTranslation();
  const { data, error } = useStall(pair.frameMakerId);
  const stall = data ?? (error?.status === 404 && { name: t('gallery.gone'), category: 'frame_maker' });
  return stall ? <LinkRow isLinked stall={stall} pair={pair} /> : null;
};

export default LinkedFrameMaker;
