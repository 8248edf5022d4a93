import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import { setStayReachable, useBatteryLimits } from '../../controllers/reachability';
import { openBatterySettings, openMakerSettings } from '../../helpers/background';
import { useReachability } from '../../repository/alerts';

const StayReachable = () => {
  const { t } = useTranslation();
  const say = (key, params) => t(`notifications.reachable.${key}`, params);
  const isOn = useReachability(({ stayReachable }) => stayReachable);
  const { optimised, maker } = useBatteryLimits() ?? {};
  return (
    <>
      <SwitchRow
        icon="pulse-outline"
        title={say('title')}
        subtitle={say('hint')}
        value={isOn}
        onChange={setStayReachable}
      />
      {isOn && optimised && (
        <Row
          icon="battery-half-outline"
          title={say('battery')}
          subtitle={say('batteryHint')}
          onPress={openBatterySettings}
        />
      )}
      {isOn && Boolean(maker) && (
        <Row
          icon="phone-portrait-outline"
          title={say('maker', { maker })}
          subtitle={say('makerHint')}
          onPress={openMakerSettings}
        />
      )}
    </>
  );
};

export default StayReachable;
