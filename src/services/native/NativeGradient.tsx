import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../PlatformViews';

const ORIGIN = { x: 0, y: 0 };
const END_POINTS = { down: { x: 0, y: 1 }, right: { x: 1, y: 0 } };

export function NativeGradient({
  startColor,
  endColor,
  direction,
  style,
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[startColor, endColor]}
      start={ORIGIN}
      end={END_POINTS[direction]}
      style={style}
    />
  );
}
