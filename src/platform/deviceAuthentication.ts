/** `unavailable`: the device has no passcode, so nothing can authenticate its owner. */
type AuthenticationOutcome =
  'authenticated' | 'cancelled' | 'unavailable' | 'failed';

/** Biometrics, with the device passcode as the fallback. */
export interface DeviceAuthentication {
  /** Shows the system prompt with the localized `promptMessage`. The app is `inactive` on iOS meanwhile. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationOutcome>;
  /** Android captures its preview for the app switcher before the app can draw a cover, so this is set in advance. */
  setPreviewHidden?(isHidden: boolean): void;
}
