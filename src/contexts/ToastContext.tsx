import {
  createContext,
  type PropsWithChildren,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {createRequiredContext} from '../utils/createRequiredContext';

export interface ToastContent {
  message: string;
  action?: {label: string; onPress(): unknown};
}

const DURATION_MS = 6_000;

export const CurrentToastContext = createContext<ToastContent | null>(null);

/** The function replaces the current toast; null hides it. */
const [ShowToastContext, useShowToast] =
  createRequiredContext<(toast: SetStateAction<ToastContent | null>) => void>(
    'ShowToastContext',
  );

export {useShowToast};

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
