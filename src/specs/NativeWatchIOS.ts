import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Sends a `Snapshot` under 200 kB to the watch, now or once one is paired. */
  sendSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeWatchIOS');
