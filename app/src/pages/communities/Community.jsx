import { useCommunity } from '../../controllers/communities';
import CommunityPage from './CommunityPage';
import Loaded from './Loaded';

const Community = ({ route: { params } }) => (
  <Loaded query={useCommunity(params.id)}>
    {(community) => <CommunityPage community={community} kind={params.tab === 'job' ? 'job' : 'thread'} />}
  </Loaded>
);

export default Community;
