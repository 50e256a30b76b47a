import {createContext} from 'react';

export interface AppLock {
  /** `concealed`: the app is not in front, so the app switcher must not show its content. */
  state: 'unlocked' | 'concealed' | 'locked';
  requestUnlock(): unknown;
}

/** Null while the app lock is off. */
export const AppLockContext = createContext<AppLock | null>(null);
