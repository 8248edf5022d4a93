import Initials from './Initials';
import Picture from './Picture';

/** A photo; without one, the `icon` or the name's initials. */
const Avatar = ({ name, url, icon, size = 48, ...picture }) =>
  url ? (
    <Picture url={url} thumb className="rounded-full" style={{ width: size, height: size }} {...picture} />
  ) : (
    <Initials name={name} icon={icon} size={size} />
  );

export default Avatar;
