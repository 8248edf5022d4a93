import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import NearbyMap from '../../components/map/NearbyMap';
import NearMe from '../../components/map/NearMe';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useSheet } from '../../components/use-sheet';
import { useWifiZones } from '../../controllers/wifi-zones';
import { formatDistance } from '../../helpers/format';
import { useMe } from '../../repository/session';
import ZoneSheet from './ZoneSheet';

const WifiZones = () => {
  const { t } = useTranslation();
  const { country } = useMe();
  const zones = useWifiZones();
  const [sheet, openSheet] = useSheet();
  const open = (zone) => openSheet(ZoneSheet, { zone });

  const header = (
    <>
      <NearMe country={country} />
      <NearbyMap items={zones.items} icon="wifi" country={country} onOpen={open} />
    </>
  );
  const renderZone = ({ item }) => (
    <Row
      start={<Avatar icon="wifi" size={40} />}
      title={item.name}
      subtitle={item.clusterName}
      value={item.distanceKm !== undefined && formatDistance(item.distanceKm)}
      onPress={() => open(item)}
    />
  );

  return (
    <Screen title={t('wifiZones.title')}>
      <PagedList
        query={zones}
        header={header}
        renderItem={renderZone}
        empty={{ icon: 'wifi-outline', message: t('wifiZones.none') }}
      />
      {sheet}
    </Screen>
  );
};

export default WifiZones;
