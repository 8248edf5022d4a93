import { useMemo } from 'react';
import { PanResponder } from 'react-native';

const TAP_SLOP = 6;

const gripOf = ({ nativeEvent: { touches } }) => {
  const [first, second = first] = touches;
  return (
    first && {
      fingers: touches.length,
      x: (first.pageX + second.pageX) / 2,
      y: (first.pageY + second.pageY) / 2,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
    }
  );
};

/** Props for the map's surface. `onMove({dx, dy, zoomBy})` follows drags and pinches; `onTap` gets a point on it. */
export const useMapGestures = (onMove, onTap) =>
  useMemo(() => {
    let grip;
    let tap;
    let travelled;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: (event) => {
        grip = gripOf(event);
        tap = { x: event.nativeEvent.locationX, y: event.nativeEvent.locationY };
        travelled = 0;
      },
      onPanResponderMove: (event) => {
        const last = grip;
        grip = gripOf(event);
        // A finger that lands or lifts shifts the middle, but must not shift the map.
        if (!last || last.fingers !== grip?.fingers) return;
        const step = { dx: grip.x - last.x, dy: grip.y - last.y, zoomBy: Math.log2(grip.spread / last.spread) };
        travelled += grip.fingers > 1 ? TAP_SLOP : Math.hypot(step.dx, step.dy);
        onMove(step);
      },
      onPanResponderRelease: () => travelled < TAP_SLOP && onTap(tap),
    }).panHandlers;
  }, [onMove, onTap]);
