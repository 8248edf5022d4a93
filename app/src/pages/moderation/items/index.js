import CredentialsItem from './CredentialsItem';
import JobItem from './JobItem';
import ListingItem from './ListingItem';
import WrittenItem from './WrittenItem';

const BY_TYPE = { job: JobItem, provider: CredentialsItem };

export const contentOf = ({ targetType, preview }) =>
  BY_TYPE[targetType] ?? (preview.title ? ListingItem : WrittenItem);
