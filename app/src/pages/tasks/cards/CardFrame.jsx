import { View } from 'react-native';
import Text from '../../../components/Text';
import { useSettled } from '../../../components/use-settled';
import { errorText } from '../../../helpers/i18n';

// A card comes a moment before its record, and must not seem deleted meanwhile.
const GRACE_MS = 1500;

/** Draws a card's record, or only its `title` while there is none. A deleted one's card has no title, and `goneCode` words that. */
const CardFrame = ({ caption, title, query, goneCode, children }) => {
  const isMissing = !query.item && Boolean(query.data) && !query.isFetching;
  const isGone = (useSettled(isMissing, GRACE_MS) && isMissing) || !title;
  return (
    <View className="pt-2">
      <Text variant="meta" bold color="primary" className="px-3">
        {caption}
      </Text>
      {children || (
        <View className="min-h-[56px] justify-center px-3 py-2">
          <Text variant="title" color="secondary" numberOfLines={2}>
            {isGone ? errorText({ code: goneCode }) : title}
          </Text>
        </View>
      )}
    </View>
  );
};

export default CardFrame;
