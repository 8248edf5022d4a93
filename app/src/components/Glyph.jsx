import Ionicons from '@expo/vector-icons/Ionicons';

const Glyph = (props) => <Ionicons aria-hidden {...props} />;

export default Glyph;
