import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePlaceSearch } from '../../controllers/places';
import EmptyState from '../EmptyState';
import Row from '../Row';
import { useSettled } from '../use-settled';

const PlaceResults = ({ text, country, onPick }) => {
  const { t } = useTranslation();
  const places = usePlaceSearch(text, useSettled(text), country);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" className="absolute inset-0 bg-surface">
      {places.map((place) => (
        <Row
          key={place.id}
          icon="location-outline"
          title={place.name}
          subtitle={place.area}
          end={null}
          onPress={() => onPick(place)}
        />
      ))}
      {!places.length && <EmptyState icon="map-outline" message={t('map.noPlace')} />}
    </ScrollView>
  );
};

export default PlaceResults;
