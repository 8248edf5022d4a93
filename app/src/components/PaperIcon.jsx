import Icon from './Icon';

const IONICONS = { check: 'checkmark', magnify: 'search', 'menu-down': 'caret-down', 'arrow-left': 'arrow-back' };

/** Metro hands this to Paper in place of its own 1.3 MB icon font. */
const PaperIcon = ({ name, size, color }) => <Icon name={IONICONS[name] ?? name} size={size} color={color} />;

export default PaperIcon;
