import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type {
  GradientProps,
  PlatformViews,
  TimePickerProps,
} from '../../src/services/PlatformViews';

function BrowserGradient({
  startColor,
  endColor,
  direction,
  style,
}: GradientProps): ReactElement {
  const background = `linear-gradient(to ${direction === 'down' ? 'bottom' : 'right'}, ${startColor}, ${endColor})`;
  return (
    <View style={style}>
      <div style={{ ...styles.gradient, background }} />
    </View>
  );
}

function BrowserTimePicker({
  label,
  value,
  scheme,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...styles.timePicker, colorScheme: scheme }}
    />
  );
}

const styles = {
  gradient: { flex: 1 },
  timePicker: {
    alignSelf: 'center',
    padding: 16,
    border: 0,
    background: 'none',
    font: '600 36px system-ui',
  },
} satisfies Record<string, CSSProperties>;

export const browserViews: PlatformViews = {
  Gradient: BrowserGradient,
  TimePicker: BrowserTimePicker,
};
