/** The app's root and its open modals, in stacking order. */
import {
  type PropsWithChildren,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {createRequiredContext} from '../utils/createRequiredContext';
import {createEmitter} from '../utils/emitter';

/** A store, because a new context value would make React search every mounted screen for its consumers. */
function createLayerStack() {
  const {emit, subscribe} = createEmitter();
  let layerIds: string[] = [];
  return {
    subscribe,
    getLayerIds: () => layerIds,
    /** Returns the function that removes the layer. */
    addLayer(layerId: string, isRoot: boolean) {
      layerIds = isRoot ? [layerId, ...layerIds] : [...layerIds, layerId];
      emit();
      return () => {
        layerIds = layerIds.filter(id => id !== layerId);
        emit();
      };
    },
  };
}

const [LayerStackContext, useLayerStack] =
  createRequiredContext<ReturnType<typeof createLayerStack>>(
    'LayerStackContext',
  );

export function LayerStackProvider({children}: PropsWithChildren) {
  const [layerStack] = useState(createLayerStack);
  return <LayerStackContext value={layerStack}>{children}</LayerStackContext>;
}

function useLayerIds(): string[] {
  const {subscribe, getLayerIds} = useLayerStack();
  return useSyncExternalStore(subscribe, getLayerIds);
}

/** Keeps the calling component on the stack while it is mounted. */
export function useIsTopLayer(isRoot: boolean): boolean {
  const layerId = useId();
  const {addLayer} = useLayerStack();
  const layerIds = useLayerIds();
  useLayoutEffect(() => addLayer(layerId, isRoot), [addLayer, layerId, isRoot]);
  return layerIds.at(-1) === layerId || !layerIds.includes(layerId);
}

export function useHasOpenModal(): boolean {
  return useLayerIds().length > 1;
}
