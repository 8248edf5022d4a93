import { View } from 'react-native';
import { useToast } from '../helpers/toast';
import DialogHost from './DialogHost';
import { useLayer } from './layers';
import Toast from './Toast';

/**
 * Put it last in a Modal. A modal covers the app's own toasts, and iOS opens a second modal only from inside the
 * first, so for as long as this one is on top both are drawn here.
 */
const ModalLayer = () => {
  const layer = useLayer();
  const shown = useToast((state) => state.shown);
  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      {shown && <Toast layer={layer} message={shown} />}
      <DialogHost layer={layer} />
    </View>
  );
};

export default ModalLayer;
