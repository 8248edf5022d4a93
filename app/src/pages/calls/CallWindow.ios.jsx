import { FullWindowOverlay } from 'react-native-screens';

/** iOS would not show a modal while a sheet or a photo is open, and the phone would ring with nothing to answer. */
const CallWindow = ({ children }) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
);

export default CallWindow;
