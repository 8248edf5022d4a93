import { useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { isRightToLeft } from '../helpers/i18n';
import { useLatest } from './use-latest';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;
const DOUBLE_TAP_MS = 300;
const SWIPE = 60;
const STILL = 8;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const spreadOf = ([one, other]) => other && Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);

const createZoom = (onSwipe, onSwipeDown) => {
  const values = { x: new Animated.Value(0), y: new Animated.Value(0), scale: new Animated.Value(1) };
  let box = { width: 0, height: 0 };
  let view = { x: 0, y: 0, scale: 1 };
  let start;
  let lastTapAt = 0;

  const show = ({ x, y, scale }) => {
    const slack = (scale - 1) / 2;
    view = {
      scale,
      x: clamp(x, -box.width * slack, box.width * slack),
      y: clamp(y, -box.height * slack, box.height * slack),
    };
    for (const name of Object.keys(values)) values[name].setValue(view[name]);
  };

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: () => (start = { ...view }),
    onPanResponderMove: ({ nativeEvent }, { dx, dy }) => {
      const spread = spreadOf(nativeEvent.touches);
      start.spread ??= spread;
      const scale = spread ? clamp((start.scale * spread) / start.spread, 1, MAX_ZOOM) : view.scale;
      show({ scale, x: start.x + dx, y: start.y + dy });
    },
    onPanResponderRelease: (event, { dx, dy }) => {
      if (start.spread) return;
      if (Math.hypot(dx, dy) < STILL) {
        if (Date.now() - lastTapAt < DOUBLE_TAP_MS) show({ x: 0, y: 0, scale: view.scale > 1 ? 1 : TAP_ZOOM });
        lastTapAt = Date.now();
      } else if (view.scale === 1 && Math.abs(dx) > SWIPE) onSwipe(dx < 0 === isRightToLeft() ? -1 : 1);
      else if (view.scale === 1 && dy > SWIPE) onSwipeDown();
    },
  });

  return {
    handlers: { ...panHandlers, onLayout: ({ nativeEvent }) => (box = nativeEvent.layout) },
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
  };
};

/** Pinch or double-tap to zoom, and drag to look around. Unzoomed, a swipe is passed on. */
const Zoomable = ({ onSwipe, onSwipeDown, children }) => {
  const [swipe, swipeDown] = [useLatest(onSwipe), useLatest(onSwipeDown)];
  const [{ handlers, transform }] = useState(() => createZoom(swipe, swipeDown));
  return (
    <View className="flex-1 overflow-hidden web:touch-none" {...handlers}>
      <Animated.View pointerEvents="none" style={{ flex: 1, transform }}>
        {children}
      </Animated.View>
    </View>
  );
};

export default Zoomable;
