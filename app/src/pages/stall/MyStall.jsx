import Setup from './Setup';
import Today from './today/Today';
import WithStall from './WithStall';

const MyStall = () => <WithStall without={<Setup />}>{(catalogue) => <Today {...catalogue} />}</WithStall>;

export default MyStall;
