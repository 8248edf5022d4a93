import { countryPack } from '../../../../domain/countries.js';
import { PRICE_INPUT_MAX } from '../../../../domain/money.js';
import FormField from '../../components/FormField';

const PriceField = ({ stall, ...field }) => (
  <FormField start={countryPack(stall.country).symbol} inputMode="decimal" maxLength={PRICE_INPUT_MAX} {...field} />
);

export default PriceField;
