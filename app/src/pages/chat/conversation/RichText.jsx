import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitRichText } from '../../../../../domain/chat/rich-text.js';
import EmojiText from '../../../components/picker/EmojiText';
import Text from '../../../components/Text';
import { useMembers } from '../../../controllers/chat/groups';
import { openLink } from '../../../helpers/links';

const SHOWN_AT_FIRST = 700;
const LARGE = { fontSize: 40, lineHeight: 52 };

/** A message's words, with links, mentions, bold and our own emoji. */
const RichText = ({ message: { body, conversationId, mentionIds = [] }, large }) => {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const members = useMembers(mentionIds.length > 0 ? conversationId : null).data ?? [];
  const names = members.filter(({ id }) => mentionIds.includes(id)).map(({ name }) => name);
  // Cut at a space, so that no link or emoji is halved.
  const end = whole ? -1 : body.indexOf(' ', SHOWN_AT_FIRST);

  const drawPart = ({ text, url, isMention, isBold }, index) => {
    if (url) {
      return (
        <Text
          key={index}
          variant="title"
          color="primary"
          role="link"
          className="underline"
          onPress={() => openLink(url)}
        >
          {text}
        </Text>
      );
    }
    const words = <EmojiText key={index} text={text} size={large ? 48 : undefined} />;
    if (!isMention && !isBold) return words;
    return (
      <Text key={index} variant="title" bold color={isMention ? 'primary' : 'heading'}>
        {words}
      </Text>
    );
  };

  return (
    <Text ownDirection variant="title" className="shrink grow" style={large && LARGE}>
      {splitRichText(end < 0 ? body : `${body.slice(0, end)}… `, names).map(drawPart)}
      {end >= 0 && (
        <Text variant="title" bold color="primary" role="link" onPress={() => setWhole(true)}>
          {t('chat.readMore')}
        </Text>
      )}
    </Text>
  );
};

export default RichText;
