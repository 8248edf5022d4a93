import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppModal from './AppModal';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A viewfinder. It answers with `{uri}`, with `{error}` if the camera fails, or with nothing if it is closed. */
const CameraShot = ({ onAnswer }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const camera = useRef();
  const [ready, setReady] = useState(false);
  const [front, setFront] = useState(false);
  const [flash, setFlash] = useState(false);
  const fail = (error) => onAnswer({ error });

  const shoot = () => {
    setReady(false);
    camera.current.takePictureAsync({ quality: 0.8 }).then(onAnswer, fail);
  };

  return (
    <AppModal animationType="fade" onRequestClose={() => onAnswer()}>
      <View
        className="flex-1 justify-between bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <CameraView
          ref={camera}
          facing={front ? 'front' : 'back'}
          flash={flash ? 'on' : 'off'}
          ratio="4:3"
          onCameraReady={() => setReady(true)}
          onMountError={fail}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common.close')}
          className="m-3 self-start"
          onPress={() => onAnswer()}
        />
        <View className="flex-row items-center justify-around pb-8">
          <IconButton
            icon={flash ? 'flash' : 'flash-off'}
            variant="overlay"
            role="switch"
            aria-checked={flash}
            label={t('common.flash')}
            onPress={() => setFlash(!flash)}
          />
          <Touchable
            label={t('common.takePhoto')}
            disabled={!ready}
            onPress={shoot}
            className="rounded-full border-4 border-white p-1"
          >
            <View className="h-16 w-16 rounded-full bg-white" />
          </Touchable>
          <IconButton
            icon="camera-reverse"
            variant="overlay"
            label={t('common.switchCamera')}
            onPress={() => setFront(!front)}
          />
        </View>
      </View>
    </AppModal>
  );
};

export default CameraShot;
