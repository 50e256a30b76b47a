import type {PropsWithChildren} from 'react';
import {AppLockContext} from '../contexts/AppLockContext';
import {useAppLock} from '../hooks/useAppLock';

export function AppLockContainer({children}: PropsWithChildren) {
  return <AppLockContext value={useAppLock()}>{children}</AppLockContext>;
}
