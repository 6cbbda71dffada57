import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';

const SIZE = 88;
const CENTER = SIZE / 2;

/** `start` and `length` are fractions of a turn. */
type Arc = { radius: number; start: number; length: number; color: ColorName };

const ARCS: Arc[] = [
  { radius: 41, start: 0.75, length: 0.75, color: 'accent' },
  { radius: 33, start: 0.08, length: 0.36, color: 'open' },
  { radius: 25, start: 0.76, length: 0.26, color: 'pre' },
];

/** A decorative session dial around `icon`. */
export function ProEmblem({ icon }: { icon: LucideIcon }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={SIZE} height={SIZE} style={styles.dial}>
        {ARCS.map(({ radius, start, length, color }) => {
          const circle = { cx: CENTER, cy: CENTER, r: radius };
          const circumference = 2 * Math.PI * radius;
          return (
            <G key={radius} fill="none" strokeWidth={4}>
              <Circle {...circle} stroke={applyOpacity(colors.textSecondary)} />
              <Circle
                {...circle}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={[length * circumference, circumference]}
                transform={`rotate(${start * 360} ${CENTER} ${CENTER})`}
              />
            </G>
          );
        })}
      </Svg>
      <Icon icon={icon} color="accent" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dial: { position: 'absolute' },
});
