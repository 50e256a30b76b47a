import {useEffect} from 'react';
import {useAppDispatch} from '../store/hooks';
import {warmUpParser} from '../store/warmUpParser';

/** Lets the thread paint first. */
const DELAY_MS = 500;

export function useParserWarmUp(isThreadLoaded: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isThreadLoaded) {
      const timeout = setTimeout(() => dispatch(warmUpParser), DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [isThreadLoaded, dispatch]);
}
