import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { TickContext } from '../hooks/useClock';
import { SheetQueueContext } from '../hooks/useIsSheetPresented';
import { ServicesContext } from '../hooks/useServices';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/createAppStore';
import { createSerialQueue } from '../store/createSerialQueue';
import { createTicker } from './createTicker';
import { ErrorBoundary } from './ErrorBoundary';
import { startAppLifecycle } from './startAppLifecycle';
import { ThemeProvider } from './ThemeProvider';

type Props = {
  services: Services;
  /** Created by the entry point, because background tasks share it. */
  store: AppStore;
};

export function App({ services, store }: Props): ReactElement {
  const [ticker] = useState(() => createTicker(services.clock));
  const [sheetQueue] = useState(createSerialQueue);
  useEffect(
    () => startAppLifecycle(store, services, ticker),
    [services, store, ticker],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <TickContext value={ticker}>
              <ThemeProvider>
                <ErrorBoundary>
                  <SheetQueueContext value={sheetQueue}>
                    <RootNavigator />
                  </SheetQueueContext>
                </ErrorBoundary>
              </ThemeProvider>
            </TickContext>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
