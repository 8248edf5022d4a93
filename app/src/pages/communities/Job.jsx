import { useEntry } from '../../controllers/communities';
import JobPage from './JobPage';
import Loaded from './Loaded';

const Job = ({ route }) => <Loaded query={useEntry('job', route.params.id)}>{(job) => <JobPage job={job} />}</Loaded>;

export default Job;
