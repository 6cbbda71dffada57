import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '../../api/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectSettings } from '../../store/selectors';
import { toggleFavorite } from '../../store/userData/edits';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { RoundButton } from '../common/RoundButton';
import { NavigationHeader } from '../common/NavigationHeader';

type Props = { exchange: Exchange };

export function MarketDetailHeader({ exchange }: Props): ReactElement {
  const { t, getExchangeName } = useLocalizer();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(state =>
    selectSettings(state).favoriteExchangeIds.includes(exchange.id),
  );
  const star = (
    <RoundButton
      icon={Star}
      variant={isFavorite ? 'selected' : 'outlined'}
      isFilled={isFavorite}
      label={t(
        isFavorite ? 'marketDetail.removeFavorite' : 'marketDetail.addFavorite',
      )}
      onPress={() => dispatch(toggleFavorite(exchange.id))}
    />
  );
  return (
    <NavigationHeader exit="back" trailing={star}>
      <View style={styles.identity}>
        <Flag country={exchange.country} size={32} />
        <View style={styles.names}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {exchange.code}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {`${getExchangeName(exchange)} · ${exchange.currency}`}
          </AppText>
        </View>
      </View>
    </NavigationHeader>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
});
