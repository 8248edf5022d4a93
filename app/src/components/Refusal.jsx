import { errorText } from '../helpers/i18n';
import Text from './Text';

/** Why a save failed, for just above its button. Nothing shows without an error. */
const Refusal = ({ error }) =>
  Boolean(error) && (
    <Text role="alert" color="error">
      {errorText(error)}
    </Text>
  );

export default Refusal;
