import {
  type PropsWithChildren,
  Suspense,
  use,
  useEffect,
  useState,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Deferred, type DeferredProps} from './Deferred';

const PENDING_PROMISE = new Promise<never>(() => {});

const Suspend = () => use(PENDING_PROMISE);

/** React discards the render of a suspended tree, so `children` get no views and run no effects. */
function DiscardedRender({children}: PropsWithChildren) {
  const [isDone, setIsDone] = useState(false);
  useEffect(() => setIsDone(true), []);
  return (
    !isDone && (
      <Suspense>
        {children}
        <Suspend />
      </Suspense>
    )
  );
}

/** Renders `children` once without showing them, so that their first real render finds its modules evaluated. */
export function WarmUp({children, ...props}: DeferredProps) {
  return (
    <Deferred {...props}>
      <ErrorBoundary fallback={null}>
        <DiscardedRender>{children}</DiscardedRender>
      </ErrorBoundary>
    </Deferred>
  );
}
