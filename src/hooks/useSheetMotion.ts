import { useEffect, useMemo } from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const HIDDEN_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

type SheetMotion = {
  sheetStyle: AnimatedStyle<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
};

/** Slides a sheet in and out, unless motion is reduced, and lets a drag close it. */
export function useSheetMotion(
  isVisible: boolean,
  onClose: () => void,
): SheetMotion {
  const offset = useSharedValue(HIDDEN_OFFSET);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET, TIMING));
  }, [isVisible, offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) =>
          dy > DISMISS_DISTANCE ? onClose() : offset.set(withTiming(0, TIMING)),
      }),
    [offset, onClose],
  );

  const sheetStyle = useAnimatedStyle<ViewStyle>(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  return { sheetStyle, dragHandlers: panHandlers };
}
