import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Starts the Live Activity for a `LiveCountdown`, or updates the running one.
   * Resolves to false when the user or the system does not allow it.
   */
  show(liveCountdownJson: string): Promise<boolean>;
  end(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeLiveActivityIOS');
