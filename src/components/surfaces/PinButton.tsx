import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactElement } from 'react';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectPinnedMarket } from '../../store/selectors';
import { changeSetting } from '../../store/userData/edits';
import { ActionTile } from '../common/ActionTile';
import { PinSheet } from './PinSheet';

type Props = { market: ExchangeMarket };

export function PinButton({ market }: Props): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(
    state => selectPinnedMarket(state) === market,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePress(): void {
    if (!isPinned) {
      dispatch(changeSetting('pinnedExchangeId', market.exchange.id));
    }
    setIsSheetVisible(true);
  }

  return (
    <>
      <ActionTile
        icon={Pin}
        label={isPinned ? t('pin.pinned') : t('pin.action')}
        isActive={isPinned}
        onPress={handlePress}
      />
      <PinSheet
        market={market}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
