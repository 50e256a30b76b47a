import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../contexts/PlatformContext';
import {scheduleIdleTasks} from '../../utils/backgroundTasks';

/**
 * The first chart starts Skia, which takes longer than the rest of its screen. So the libraries load while the app is
 * idle, and the chart mounts after the frame that first shows the screen.
 */
export function useIsChartReady(): boolean {
  const {loadSkia} = usePlatform();
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () =>
      scheduleIdleTasks(
        () => require('react-native-reanimated'),
        () => loadSkia(),
        () => loadSkia().then(() => require('victory-native')),
      ),
    [loadSkia],
  );
  useFocusEffect(
    useCallback(() => {
      const frameId = requestAnimationFrame(() =>
        loadSkia().then(() => setIsReady(true)),
      );
      return () => cancelAnimationFrame(frameId);
    }, [loadSkia]),
  );
  return isReady;
}
