import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../contexts/PlatformContext';
import {scheduleBackgroundTasks} from '../../utils/backgroundTasks';

/**
 * The first chart starts Skia, which takes longer than the rest of its screen. So the libraries load in the
 * background, and the chart mounts after the frame that first shows the screen.
 */
export function useIsChartReady(): boolean {
  const {loadSkia} = usePlatform();
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () =>
      scheduleBackgroundTasks(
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
