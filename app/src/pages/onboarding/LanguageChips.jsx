import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../../domain/languages.js';
import Chips from '../../components/Chips';
import { setDeviceSettings } from '../../repository/device-settings';

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

const LanguageChips = () => {
  const { i18n } = useTranslation();
  return (
    <Chips wrap options={OPTIONS} value={i18n.language} onChange={(language) => setDeviceSettings({ language })} />
  );
};

export default LanguageChips;
