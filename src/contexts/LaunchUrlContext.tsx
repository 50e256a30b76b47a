import {type PropsWithChildren, useCallback, useRef} from 'react';
import {Linking} from 'react-native';
import {createRequiredContext} from '../utils/createRequiredContext';

/** The function resolves with the link that started the app, on its first call only: a sign-out remounts the navigator. */
const [LaunchUrlContext, useConsumeLaunchUrl] =
  createRequiredContext<() => Promise<string | null>>('LaunchUrlContext');

export {useConsumeLaunchUrl};

export function LaunchUrlProvider({children}: PropsWithChildren) {
  const isConsumedRef = useRef(false);
  const consumeLaunchUrl = useCallback(async () => {
    if (isConsumedRef.current) {
      return null;
    }
    isConsumedRef.current = true;
    return Linking.getInitialURL();
  }, []);
  return (
    <LaunchUrlContext value={consumeLaunchUrl}>{children}</LaunchUrlContext>
  );
}
