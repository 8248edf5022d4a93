import AppModal from '../../components/AppModal';
import ModalLayer from '../../components/ModalLayer';

const CallWindow = ({ onRequestClose, children }) => (
  <AppModal onRequestClose={onRequestClose}>
    {children}
    <ModalLayer />
  </AppModal>
);

export default CallWindow;
