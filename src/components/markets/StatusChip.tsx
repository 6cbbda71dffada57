import type { ReactElement } from 'react';
import type { SessionInterval } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Tag } from '../common/Tag';

type Props = { interval: SessionInterval };

export function StatusChip({ interval }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Tag label={t(`phases.${interval.phase}`)} color={interval.status} hasDot />
  );
}
