import { useLayoutEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { afterModalExit, noteModalExit } from './modal-exit';

/** A Modal that draws edge to edge, and is open for as long as it is mounted. */
const AppModal = (props) => {
  const [visible, setVisible] = useState(Platform.OS !== 'ios');
  const isAnimated = Boolean(props.animationType);
  useLayoutEffect(() => {
    const timer = afterModalExit(() => setVisible(true));
    return () => {
      clearTimeout(timer);
      noteModalExit(isAnimated);
    };
  }, [isAnimated]);
  return <Modal statusBarTranslucent navigationBarTranslucent visible={visible} {...props} />;
};

export default AppModal;
