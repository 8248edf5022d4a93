import ModalLayer from './ModalLayer';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet whose content is padded and scrolls. `flush` drops the padding, for rows. `tall` fills the screen and
 * leaves scrolling to the content, for a list.
 */
const Sheet = (props) => <SheetFrame above={<ModalLayer />} {...props} />;

export default Sheet;
