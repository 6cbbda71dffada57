import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type {
  GradientProps,
  PlatformViews,
  TimePickerProps,
} from '../../src/services/PlatformViews';

function FakeGradient({ endColor, style }: GradientProps): ReactElement {
  return <View style={[style, { backgroundColor: endColor }]} />;
}

function FakeTimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export const fakeViews: PlatformViews = {
  Gradient: FakeGradient,
  TimePicker: FakeTimePicker,
};
