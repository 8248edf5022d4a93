import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { whereIs } from '../../components/map/describe-pin';
import NearbyMap from '../../components/map/NearbyMap';
import NearMe from '../../components/map/NearMe';
import PagedList from '../../components/PagedList';
import PromotedStrip from '../../components/PromotedStrip';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useSettled } from '../../components/use-settled';
import { useMarketScope } from '../../controllers/discovery';
import { useFarms, usePromotedFarms } from '../../controllers/farms';
import { useMe } from '../../repository/session';
import { joinFacts } from '../market/stall-facts';
import FarmPicture from './FarmPicture';
import FarmRow from './FarmRow';

const Farms = ({ navigation }) => {
  const { t } = useTranslation();
  const isFarmer = useMe().roles.includes('farmer');
  const { country, lat, lng } = useMarketScope().params;
  const [text, setText] = useState('');
  const q = useSettled(text.trim()) || undefined;
  const farms = useFarms({ country, lat, lng, q });
  const promoted = usePromotedFarms({ country, lat, lng });

  const open = ({ id }) => navigation.navigate('Farm', { id });
  const add = { title: t('farms.add'), onPress: () => navigation.navigate('FarmEditor', { id: 'new' }) };
  const header = (
    <>
      <NearMe country={country} />
      <NearbyMap items={farms.items} icon="leaf" country={country} onOpen={open} />
      <PromotedStrip
        items={(q ? [] : promoted).map((farm) => ({
          id: farm.id,
          start: <FarmPicture farm={farm} size={48} />,
          title: farm.promotedProduce,
          note: joinFacts(farm.name, whereIs(farm)),
          onPress: () => open(farm),
        }))}
      />
    </>
  );

  return (
    <Screen
      title={t('farms.title')}
      actions={
        isFarmer ? (
          <IconButton icon="create-outline" label={t('farms.mine')} onPress={() => navigation.navigate('MyFarms')} />
        ) : (
          <IconButton icon="add" label={add.title} onPress={add.onPress} />
        )
      }
    >
      <SearchField value={text} onChangeText={setText} placeholder={t('farms.search')} className="mx-4 mb-1 mt-3" />
      <PagedList
        query={farms}
        header={header}
        renderItem={({ item }) => <FarmRow farm={item} onPress={() => open(item)} />}
        empty={{
          icon: 'leaf-outline',
          ...(q ? { message: t('farms.noneMatch') } : { message: t('farms.none'), action: add }),
        }}
      />
    </Screen>
  );
};

export default Farms;
