import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { TimePickerProps } from '../PlatformViews';

/** An inline wheel on iOS. Android has only a dialog, which a button opens. */
export function NativeTimePicker({
  label,
  value,
  locale,
  use24h,
  scheme,
  onChange,
}: TimePickerProps): ReactElement {
  const { formatWallTime } = useLocalizer();
  // In UTC, because a wall time has no zone and Hermes's local offset can be stale.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon={Clock}
        label={formatWallTime(value)}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: use24h })
        }
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="spinner"
      locale={`${locale}@hours=${use24h ? 'h23' : 'h12'}`}
      themeVariant={scheme}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
