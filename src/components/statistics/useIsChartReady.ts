import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {scheduleBackgroundTasks} from '../../utils/backgroundTasks';

/**
 * The first chart starts Skia, which takes longer than the rest of its screen. So the libraries load in the
 * background, and the chart mounts after the frame that first shows the screen.
 */
export function useIsChartReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () =>
      scheduleBackgroundTasks(
        () => require('react-native-reanimated'),
        () => require('@shopify/react-native-skia'),
        () => require('victory-native'),
      ),
    [],
  );
  useFocusEffect(
    useCallback(() => {
      const frameId = requestAnimationFrame(() => setIsReady(true));
      return () => cancelAnimationFrame(frameId);
    }, []),
  );
  return isReady;
}
