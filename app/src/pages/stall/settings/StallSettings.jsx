import WithStall from '../WithStall';
import SettingsForm from './SettingsForm';

const StallSettings = () => <WithStall>{({ stall }) => <SettingsForm stall={stall} />}</WithStall>;

export default StallSettings;
