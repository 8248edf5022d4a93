import Button from '../../components/Button';
import { chooseLanguage, currentLanguageName } from '../../components/choose-language';
import { setDeviceSettings } from '../../repository/device-settings';

const PickLanguage = () => (
  <Button
    small
    variant="quiet"
    icon="language"
    title={currentLanguageName()}
    onPress={() => chooseLanguage((language) => setDeviceSettings({ language }))}
  />
);

export default PickLanguage;
