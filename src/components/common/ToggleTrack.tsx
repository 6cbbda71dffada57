import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

type Props = { isOn: boolean };

const THUMB_TRAVEL = 18;

/** The picture of a switch. Its parent is the control, with the role `switch`. */
export function ToggleTrack({ isOn }: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      ],
    }),
    [isOn],
  );
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.textSecondary, 0.35),
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.toggleThumb,
  },
  thumbOn: { backgroundColor: colors.toggleThumbOn },
}));
