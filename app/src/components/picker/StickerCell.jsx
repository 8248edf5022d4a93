import { useTranslation } from 'react-i18next';
import { usePickerStore } from '../../repository/picker';
import Touchable from '../Touchable';
import { stickerName } from './names';
import Sticker from './Sticker';

const StickerCell = ({ item: { id }, size, onPick }) => {
  const { t } = useTranslation();
  const send = () => {
    usePickerStore.getState().remember('sticker', id);
    onPick({ kind: 'sticker', body: id });
  };
  return (
    <Touchable label={stickerName(id, t)} onPress={send}>
      <Sticker id={id} size={size} />
    </Touchable>
  );
};

export default StickerCell;
