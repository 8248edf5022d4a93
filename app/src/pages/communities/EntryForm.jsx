import { useCommunity, useEntry } from '../../controllers/communities';
import EntryEditor from './EntryEditor';
import Loaded from './Loaded';

const EntryForm = ({ route }) => {
  const { communityId, id } = route.params;
  const kind = route.params.kind === 'job' ? 'job' : 'thread';
  const community = useCommunity(id ? undefined : communityId);
  const entry = useEntry(kind, id);
  return id ? (
    <Loaded query={entry}>{(loaded) => <EntryEditor kind={kind} community={loaded.community} entry={loaded} />}</Loaded>
  ) : (
    <Loaded query={community}>{(loaded) => <EntryEditor kind={kind} community={loaded} />}</Loaded>
  );
};

export default EntryForm;
