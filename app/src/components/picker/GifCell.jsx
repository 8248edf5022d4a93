import { useTranslation } from 'react-i18next';
import Touchable from '../Touchable';
import Gif from './Gif';
import { gifName } from './names';

const GAP = 4;

const GifCell = ({ item: { id }, size, onPick }) => {
  const { t } = useTranslation();
  return (
    <Touchable label={gifName(id, t)} onPress={() => onPick({ kind: 'gif', body: id })} style={{ padding: GAP }}>
      <Gif id={id} size={size - GAP * 2} />
    </Touchable>
  );
};

export default GifCell;
