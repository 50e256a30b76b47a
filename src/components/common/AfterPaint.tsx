import {type PropsWithChildren, useEffect, useState} from 'react';

/** Mounts `children` after the frame that shows what is around them. */
export function AfterPaint({children}: PropsWithChildren) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted && children;
}
