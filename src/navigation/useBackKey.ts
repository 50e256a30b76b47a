import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `onPress` is defined, Android's Back key calls it instead of popping the stack. */
export function useBackKey(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (onPress && Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      }).remove;
    }
  }, [onPress]);
}
