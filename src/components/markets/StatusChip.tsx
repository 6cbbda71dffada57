import type { ReactElement } from 'react';
import type { SessionInterval } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { TintedLabel } from '../common/TintedLabel';

type Props = { interval: SessionInterval };

export function StatusChip({ interval }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <TintedLabel
      label={t(`phases.${interval.phase}`)}
      color={interval.status}
      hasDot
    />
  );
}
