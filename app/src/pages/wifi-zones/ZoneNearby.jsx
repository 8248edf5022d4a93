import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useSheet } from '../../components/use-sheet';
import { useZoneNear } from '../../controllers/wifi-zones';
import { formatDistance } from '../../helpers/format';
import ZoneSheet from './ZoneSheet';

/** On a grocer's page, when free Wi-Fi is a short walk from the stall. */
const ZoneNearby = ({ stall }) => {
  const { t } = useTranslation();
  const zone = useZoneNear(stall);
  const [sheet, openSheet] = useSheet();
  if (!zone) return null;
  return (
    <>
      <Touchable onPress={() => openSheet(ZoneSheet, { zone })} className="-my-1 min-h-11 flex-row items-center gap-2">
        <Icon name="wifi" size={18} color="primary" />
        <Text color="primary" className="flex-1">
          {t('wifiZones.nearStall', { distance: formatDistance(zone.distanceKm) })}
        </Text>
        <Icon name="chevron-forward" size={18} color="idle" />
      </Touchable>
      {sheet}
    </>
  );
};

export default ZoneNearby;
