import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState, Keyboard} from 'react-native';
import type {AppLock} from '../contexts/AppLockContext';
import {usePlatform} from '../contexts/PlatformContext';
import {i18n} from '../i18n';
import {useAppSelector} from '../store/hooks';

/** On Android the camera, the pickers and the share sheet put the app in the background. */
const BACKGROUND_TIMEOUT_MS = 60_000;

/** Locks at each start, and after more than a minute in the background. */
export function useAppLock(): AppLock | null {
  const {clock, deviceAuthentication} = usePlatform();
  const isOn = useAppSelector(state => state.settings.isAppLockOn);
  const [isLocked, setIsLocked] = useState(isOn);
  const [isActive, setIsActive] = useState(true);

  const requestUnlock = useCallback(async () => {
    const outcome = await deviceAuthentication.authenticateOwner(
      i18n.t('appLock.prompt'),
    );
    // Only the owner can have removed the device's passcode.
    if (outcome === 'authenticated' || outcome === 'unavailable') {
      setIsLocked(false);
    }
  }, [deviceAuthentication]);

  useEffect(() => {
    let getBackgroundDuration = () => 0;
    const subscription = AppState.addEventListener('change', appState => {
      setIsActive(appState === 'active');
      if (isOn && getBackgroundDuration() > BACKGROUND_TIMEOUT_MS) {
        setIsLocked(true);
      }
      // The wall clock can be set back, and the monotonic clock stops while the device sleeps.
      const [wallTime, monotonicTime] = [clock.getTime(), performance.now()];
      getBackgroundDuration = () =>
        appState === 'background'
          ? Math.max(
              clock.getTime() - wallTime,
              performance.now() - monotonicTime,
            )
          : 0;
    });
    return () => subscription.remove();
  }, [clock, isOn]);

  useEffect(() => {
    deviceAuthentication.setPreviewHidden?.(isOn);
  }, [deviceAuthentication, isOn]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      requestUnlock();
    }
  }, [isLocked, requestUnlock]);

  const state = isLocked ? 'locked' : isActive ? 'unlocked' : 'concealed';
  return useMemo(
    () => (isOn ? {state, requestUnlock} : null),
    [isOn, state, requestUnlock],
  );
}
