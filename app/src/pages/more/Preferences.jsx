import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, currentLanguageName } from '../../components/choose-language';
import CountryPicker from '../../components/CountryPicker';
import { openMenu } from '../../components/dialogs';
import Row from '../../components/Row';
import { useUpdateMe } from '../../controllers/accounts';
import { toastError } from '../../helpers/toast';
import { setDeviceSettings, useDeviceSettings } from '../../repository/device-settings';

const DATA_SAVER = ['cellular', 'always', 'never'];

const Preferences = ({ me }) => {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const dataSaver = useDeviceSettings((settings) => settings.dataSaver);
  const [pickingCountry, setPickingCountry] = useState(false);
  const save = (changes) => updateMe.mutate(changes, { onError: toastError });

  const chooseDataSaver = () =>
    openMenu({
      title: t('more.dataSaver'),
      items: DATA_SAVER.map((setting) => ({
        label: t(`more.saver.${setting}`),
        hint: t(`more.saverHint.${setting}`),
        selected: setting === dataSaver,
        onPress: () => setDeviceSettings({ dataSaver: setting }),
      })),
    });

  return (
    <>
      <Row
        icon="speedometer-outline"
        title={t('more.dataSaver')}
        value={t(`more.saver.${dataSaver}`)}
        onPress={chooseDataSaver}
      />
      <Row
        icon="earth-outline"
        title={t('common.country')}
        value={me.country && t(`countries.${me.country}`)}
        onPress={() => setPickingCountry(true)}
      />
      <Row
        icon="language-outline"
        title={t('common.language')}
        value={currentLanguageName()}
        onPress={() => chooseLanguage((language) => save({ language }))}
      />
      {pickingCountry && (
        <CountryPicker
          value={me.country}
          onChange={(country) => save({ country })}
          onClose={() => setPickingCountry(false)}
        />
      )}
    </>
  );
};

export default Preferences;
