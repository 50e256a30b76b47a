import Constants from 'expo-constants';

/** The `extra` field of app.config.ts, which is embedded when the app is built. */
export interface BuildConfig {
  apiUrl: string;
  appGroupId: string;
  /** Without it, Google sign-in is unavailable. */
  googleWebClientId?: string;
  proProductId: string;
}

export function getBuildConfig(): BuildConfig {
  return Constants.expoConfig!.extra as BuildConfig;
}
