import {
  type PropsWithChildren,
  startTransition,
  useEffect,
  useState,
} from 'react';
import {scheduleBackgroundTasks} from '../../utils/backgroundTasks';

export interface DeferredProps extends PropsWithChildren {
  isUrgent?: boolean;
}

/** Mounts `children` as a background task, or as soon as `isUrgent` is true. They stay mounted. */
export function Deferred({isUrgent = false, children}: DeferredProps) {
  const [isMounted, setIsMounted] = useState(isUrgent);
  if (isUrgent && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => {
    if (!isMounted) {
      return scheduleBackgroundTasks(() =>
        startTransition(() => setIsMounted(true)),
      );
    }
  }, [isMounted]);
  return isMounted && children;
}
