import { useTranslation } from 'react-i18next';
import Chips from '../../components/Chips';
import PinPicker from '../../components/map/PinPicker';
import { usePinFinder } from '../../components/map/use-pin-finder';
import { useMarketScope } from '../../controllers/discovery';
import { rememberPosition } from '../../controllers/position';

const ICONS = { nearMe: 'navigate-outline', openNow: 'time-outline', following: 'heart-outline' };

/** Near me, which Market and its search share, then the screen's own `filters`: `{openNow, following?}`. */
const FilterChips = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { country, nearMe, setNearMe } = useMarketScope();
  const sortAround = (pin) => {
    rememberPosition(pin);
    setNearMe(true);
  };
  const { find, locating, picker } = usePinFinder(sortAround, { roughWillDo: true });

  const chosen = { nearMe, ...filters };
  const labelOf = (name) => t(name === 'nearMe' && locating ? 'discovery.locating' : `discovery.filters.${name}`);
  const toggle = (name) => {
    if (name !== 'nearMe') onChange({ ...filters, [name]: !filters[name] });
    else if (nearMe) setNearMe(false);
    else if (!locating) find();
  };

  return (
    <>
      <Chips
        options={Object.keys(chosen).map((name) => ({ value: name, label: labelOf(name), icon: ICONS[name] }))}
        value={Object.keys(chosen).filter((name) => chosen[name])}
        onChange={toggle}
      />
      {picker && <PinPicker country={country} {...picker} />}
    </>
  );
};

export default FilterChips;
