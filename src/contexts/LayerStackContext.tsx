/** The app's root and its open modals, in stacking order. */
import {
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {createRequiredContext} from '../utils/createRequiredContext';

const [LayerStackContext, useLayerStack] =
  createRequiredContext<[string[], Dispatch<SetStateAction<string[]>>]>(
    'LayerStackContext',
  );

export function LayerStackProvider({children}: PropsWithChildren) {
  const layerStack = useState<string[]>([]);
  return <LayerStackContext value={layerStack}>{children}</LayerStackContext>;
}

/** Keeps the calling component on the stack while it is mounted. */
export function useIsTopLayer(isRoot: boolean): boolean {
  const layerId = useId();
  const [layerIds, setLayerIds] = useLayerStack();
  useLayoutEffect(() => {
    setLayerIds(ids => (isRoot ? [layerId, ...ids] : [...ids, layerId]));
    return () => setLayerIds(ids => ids.filter(id => id !== layerId));
  }, [isRoot, layerId, setLayerIds]);
  return layerIds.at(-1) === layerId || !layerIds.includes(layerId);
}

export function useHasOpenModal(): boolean {
  const [layerIds] = useLayerStack();
  return layerIds.length > 1;
}
