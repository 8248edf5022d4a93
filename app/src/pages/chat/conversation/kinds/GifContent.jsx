import Gif from '../../../../components/picker/Gif';

const GifContent = ({ message }) => <Gif id={message.body} />;

export default GifContent;
