import Avatar from '../../components/Avatar';

/** Its main crop, or a leaf. */
const FarmPicture = ({ farm, size = 52 }) => <Avatar url={farm.pictureUrl} icon="leaf" size={size} />;

export default FarmPicture;
