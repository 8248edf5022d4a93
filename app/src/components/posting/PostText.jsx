import { splitRichText } from '../../../../domain/chat/rich-text.js';
import { splitHashtags } from '../../../../domain/text.js';
import { openLink } from '../../helpers/links';
import Text from '../Text';

/** Someone's words, in which only web links can be opened, and hashtags if there is an `onTag`. */
const PostText = ({ text, onTag, ...props }) => {
  const parts = splitRichText(text).flatMap((part) =>
    onTag && !part.url ? splitHashtags(part.text).map((inner) => ({ ...part, ...inner })) : part,
  );
  const drawPart = ({ text: words, url, tag, isBold }, index) => {
    if (!url && !tag && !isBold) return words;
    const link = (url || tag) && { role: 'link', color: 'primary', onPress: () => (url ? openLink(url) : onTag(tag)) };
    return (
      <Text
        key={index}
        variant="title"
        bold={Boolean(isBold || tag)}
        className={url ? 'underline' : undefined}
        {...link}
      >
        {words}
      </Text>
    );
  };
  return (
    <Text ownDirection variant="title" color="body" {...props}>
      {parts.map(drawPart)}
    </Text>
  );
};

export default PostText;
