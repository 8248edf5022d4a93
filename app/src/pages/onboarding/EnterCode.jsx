import { useVerifyCode } from '../../controllers/accounts';
import CodeScreen from './CodeScreen';

const EnterCode = ({ route }) => <CodeScreen address={route.params.address} verifyCode={useVerifyCode()} />;

export default EnterCode;
