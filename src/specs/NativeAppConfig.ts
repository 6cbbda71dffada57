import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Values that the native build configuration fixes. */
export interface Spec extends TurboModule {
  /** `BELLHOUR_SERVER_URL`. A release build fails unless it is an HTTPS URL. */
  getServerUrl(): string;
  getAppVersion(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppConfig');
