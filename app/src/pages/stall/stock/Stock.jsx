import WithStall from '../WithStall';
import Ways from './Ways';

const Stock = () => <WithStall>{(catalogue) => <Ways {...catalogue} />}</WithStall>;

export default Stock;
