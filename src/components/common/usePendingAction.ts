import {useRef} from 'react';

/** Tracks whether the promise of the last action has settled, without causing a render. */
export function usePendingAction() {
  const isPendingRef = useRef(false);
  return {
    isPending: () => isPendingRef.current,
    runAction(action: () => unknown) {
      const result = action();
      isPendingRef.current = true;
      Promise.resolve(result).finally(() => {
        isPendingRef.current = false;
      });
    },
  };
}
