import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { WallTime } from '../domain/time/calendarDate';
import type { ColorScheme } from '../theme/theme';

export type GradientProps = {
  startColor: string;
  endColor: string;
  direction: 'down' | 'right';
  style: StyleProp<ViewStyle>;
};

export type TimePickerProps = {
  label: string;
  value: WallTime;
  locale: string;
  use24h: boolean;
  scheme: ColorScheme;
  onChange(value: WallTime): void;
};

/** The views that are backed by a native library. */
export type PlatformViews = {
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
