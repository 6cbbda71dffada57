/** The app's own server. Every call gives up after 10 seconds. */
export interface BackendService {
  /** The newest bundle, unvalidated, or undefined if `sinceVersion` is current. */
  fetchBundleJson(sinceVersion: number): Promise<string | undefined>;
}
