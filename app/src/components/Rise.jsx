import { useEffect, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';
import { useLatest } from './use-latest';

const CLOSING_DRAG = 80;
const settle = (offset) =>
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();

/** Slides a sheet in. Its child is a function of the props that make a view the handle to drag it away by. */
const Rise = ({ onDragDown, style, children }) => {
  const dismiss = useLatest(onDragDown);
  const [offset] = useState(() => new Animated.Value(120));
  const [drag] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (event, { dy }) => dy > 6,
      onPanResponderMove: (event, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (event, { dy }) => {
        settle(offset);
        if (dy > CLOSING_DRAG) dismiss();
      },
    }),
  );
  useEffect(() => settle(offset), [offset]);
  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>{children(drag.panHandlers)}</Animated.View>
  );
};

export default Rise;
