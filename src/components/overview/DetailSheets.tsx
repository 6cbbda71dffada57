import type { ReactElement } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { DetailSheetId } from '../../navigation/types';
import { BottomSheet } from '../common/BottomSheet';
import { FundingDetails } from './FundingDetails';
import { FuturesDetails } from './FuturesDetails';
import { OverlapDetails } from './OverlapDetails';

type Props = { openSheetId: DetailSheetId | undefined; onClose(): void };

const SHEETS = [
  { id: 'futures', Details: FuturesDetails },
  { id: 'overlaps', Details: OverlapDetails },
  { id: 'funding', Details: FundingDetails },
] as const;

export function DetailSheets({ openSheetId, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      {SHEETS.map(({ id, Details }) => (
        <BottomSheet
          key={id}
          isVisible={id === openSheetId}
          title={t(`${id}.title`)}
          onClose={onClose}
        >
          <Details />
        </BottomSheet>
      ))}
    </>
  );
}
