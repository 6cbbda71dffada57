import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';
import type { GridMetrics } from './gridMetrics';

type Props = {
  text: string;
  color: ColorName;
  /** The free stretch of the bar, in the grid's coordinates. */
  top: number;
  height: number;
  metrics: GridMetrics;
};

/** A shorter stretch, in line heights, would cut most captions. */
export const MIN_CAPTION_LINES = 6;

/** Runs down a bar, and stays in the middle of the part that is on screen. */
export function BarCaption({
  text,
  color,
  top,
  height,
  metrics: { scrollY, viewportHeight, lineHeight },
}: Props): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const visibleTop = clamp(scrollY.value - top, 0, height);
    const visibleBottom = clamp(
      scrollY.value + viewportHeight - top,
      0,
      height,
    );
    const spareLines =
      (visibleBottom - visibleTop) / lineHeight - MIN_CAPTION_LINES;
    return {
      // Fades out before the edge of the viewport cuts it.
      opacity: clamp(spareLines + 1, 0, 1),
      transform: [{ translateY: (visibleTop + visibleBottom - height) / 2 }],
    };
  }, [scrollY, viewportHeight, lineHeight, top, height]);
  return (
    <View style={styles.clip}>
      <Animated.View style={[{ width: height }, positionStyle]}>
        <AppText
          variant="captionMedium"
          color={color}
          align="center"
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  text: { fontWeight: '600', transform: [{ rotate: '90deg' }] },
});
