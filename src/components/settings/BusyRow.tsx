import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { ListRow, type ListRowProps } from '../common/ListRow';

type Props = Omit<ListRowProps, 'trailing'> & { isBusy: boolean };

/** A row that starts a request, and shows a spinner while it runs. */
export function BusyRow({ isBusy, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      disabled={isBusy}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.textPrimary} />
      }
    />
  );
}
