import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { ToggleTrack } from './ToggleTrack';

type Props = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** A row that is a switch as a whole. */
export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
    />
  );
}
