import { useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { useLatest } from '../../../components/use-latest';
import { isRightToLeft } from '../../../helpers/i18n';

const STARTS_AT = 16;
const REPLIES_AT = 56;

const along = (distance) => (isRightToLeft() ? -distance : distance);

const SwipeToReply = ({ enabled, onReply, children }) => {
  const reply = useLatest(onReply);
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (event, { dx, dy }) => along(dx) > Math.max(STARTS_AT, 3 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (event, { dx }) => offset.setValue(along(Math.min(REPLIES_AT, Math.max(0, along(dx))))),
      onPanResponderRelease: (event, { dx }) => along(dx) >= REPLIES_AT && reply(),
      onPanResponderEnd: () => {
        offset.setValue(0);
        setSwiping(false);
      },
    }),
  );
  return (
    <View className="web:touch-pan-y" {...(enabled && panHandlers)}>
      {/* Or letting go of a mouse would also click the message. */}
      <Animated.View pointerEvents={swiping ? 'none' : 'auto'} style={{ transform: [{ translateX: offset }] }}>
        {children}
      </Animated.View>
    </View>
  );
};

export default SwipeToReply;
