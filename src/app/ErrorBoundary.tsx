import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { useLocalizer } from '../hooks/useLocalizer';
import { createStylesHook } from '../theme/ThemeContext';

type Props = { children: ReactNode };
type State = { hasError: boolean };

function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.renderTitle')}
        body={t('errors.renderBody')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
