import { useCommunity } from '../../controllers/communities';
import CommunityEditor from './CommunityEditor';
import Loaded from './Loaded';

const CommunityForm = ({ route }) => {
  const id = route.params?.id;
  const community = useCommunity(id);
  if (!id) return <CommunityEditor />;
  return <Loaded query={community}>{(loaded) => <CommunityEditor community={loaded} />}</Loaded>;
};

export default CommunityForm;
