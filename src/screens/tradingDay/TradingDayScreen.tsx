import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { DetailSheets } from '../../components/overview/DetailSheets';
import { TradingDayView } from '../../components/tradingDay/TradingDayView';
import { useResumeCount } from '../../hooks/useResumeCount';
import type { TabParams } from '../../navigation/types';

type Props = BottomTabScreenProps<TabParams, 'TradingDay'>;

export function TradingDayScreen({ navigation, route }: Props): ReactElement {
  const [showsAllMarkets, setShowsAllMarkets] = useState(false);
  const resumeCount = useResumeCount();
  return (
    <>
      {/* A tab stays mounted, so the key returns it to now after an absence. */}
      <TradingDayView
        key={resumeCount}
        showsAllMarkets={showsAllMarkets}
        onShowAllMarkets={setShowsAllMarkets}
      />
      <DetailSheets
        openSheetId={route.params?.sheet}
        onClose={() => navigation.setParams({ sheet: undefined })}
      />
    </>
  );
}
