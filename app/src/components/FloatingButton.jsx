import IconButton from './IconButton';

/** The room that a list leaves at its foot for the button. */
export const FLOATING_ROOM = { paddingBottom: 88 };

const FloatingButton = (props) => (
  <IconButton variant="primary" size={26} className="absolute bottom-4 end-4 h-14 w-14" {...props} />
);

export default FloatingButton;
