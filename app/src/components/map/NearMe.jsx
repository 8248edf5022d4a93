import { useTranslation } from 'react-i18next';
import { useNearbyPlaces } from '../../controllers/places';
import { rememberPosition, useKnownPosition } from '../../controllers/position';
import Button from '../Button';
import SectionTitle from '../SectionTitle';
import PinPicker from './PinPicker';
import { usePinFinder } from './use-pin-finder';

/** Heads a list by distance: where it is measured from, and a way to say so. */
const NearMe = ({ country }) => {
  const { t } = useTranslation();
  const pin = useKnownPosition();
  const [place] = useNearbyPlaces(pin);
  const { find, locating, picker } = usePinFinder(rememberPosition, { roughWillDo: true });
  const near = place ? t('map.near', { place: place.name }) : t('nearMe.you');

  return (
    <>
      <SectionTitle
        title={pin ? near : t(`countries.${country}`)}
        className="ps-4"
        end={
          <Button
            small
            variant="text"
            icon="locate"
            title={t(pin ? 'nearMe.update' : 'map.useMyPosition')}
            loading={locating}
            onPress={find}
          />
        }
      />
      {picker && <PinPicker country={country} {...picker} />}
    </>
  );
};

export default NearMe;
