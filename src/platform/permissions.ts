/** `microphone` includes speech recognition, which iOS authorizes separately. */
export type DevicePermission = 'camera' | 'microphone' | 'photos';

/** `undetermined`: a request shows the system prompt. `denied`: the user refused, and can allow it in the settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface DevicePermissions {
  /** Never prompts. Call it again when the app returns to the foreground. */
  getStatus(permission: DevicePermission): Promise<PermissionStatus>;
  requestPermission(permission: DevicePermission): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
