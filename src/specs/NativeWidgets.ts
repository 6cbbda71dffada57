import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Atomically replaces the shared `Snapshot`, then redraws every widget. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');
