import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Hermes and Foundation both cache the zone, so it is read from the OS. */
export interface Spec extends TurboModule {
  /** The device's current IANA zone, bypassing every cache. */
  getTimeZone(): string;
  /** Emitted when the device's zone changes or its clock is set. */
  readonly onClockChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceClock');
