export interface AdService {
  /** Loads one interstitial. Resolves to false when no ad is available. */
  load(): Promise<boolean>;
  /** Shows the loaded interstitial and resolves when it closes. */
  show(): Promise<void>;
}
