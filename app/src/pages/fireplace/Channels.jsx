import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ChannelPicker from './ChannelPicker';

const Channels = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('fireplace.channels')}>
      <ChannelPicker />
    </Screen>
  );
};

export default Channels;
