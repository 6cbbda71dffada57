import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { DetailSheets } from '../../components/overview/DetailSheets';
import { TradingDayView } from '../../components/tradingDay/TradingDayView';
import { useResumeCount } from '../../hooks/useResumeCount';
import type { TabParams } from '../../navigation/types';

type Props = BottomTabScreenProps<TabParams, 'TradingDay'>;

export function TradingDayScreen({ navigation, route }: Props): ReactElement {
  const [showsAllMarkets, setShowsAllMarkets] = useState(false);
  const resumeCount = useResumeCount();
  const [linkCount, setLinkCount] = useState(0);
  const showsNow = route.params?.showsNow;

  useEffect(() => {
    if (showsNow) {
      setLinkCount(count => count + 1);
      navigation.setParams({ showsNow: undefined });
    }
  }, [navigation, showsNow]);

  return (
    <>
      {/* A tab stays mounted, so the key returns it to now after an absence or a link. */}
      <TradingDayView
        key={resumeCount + linkCount}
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
