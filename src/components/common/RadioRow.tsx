import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'trailing'> & {
  isSelected: boolean;
  onPress(): void;
};

/** One choice in a picker. */
export function RadioRow({ isSelected, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="accent" />}
    />
  );
}
