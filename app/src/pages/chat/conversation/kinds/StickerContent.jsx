import Sticker from '../../../../components/picker/Sticker';

const StickerContent = ({ message }) => <Sticker id={message.body} />;

export default StickerContent;
