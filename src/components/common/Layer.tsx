import {View, type ViewProps} from 'react-native';
import {useIsTopLayer} from '../../contexts/LayerStackContext';
import {Toast} from './Toast';

/** The app's root, or the content of a modal. Only the top layer is read by screen readers, and it shows the toast. */
export function Layer({
  isRoot,
  children,
  ...props
}: ViewProps & {isRoot?: boolean}) {
  const isTopLayer = useIsTopLayer();
  return (
    <View {...props} aria-hidden={!isTopLayer}>
      {children}
      {isTopLayer && <Toast isBelowHeader={isRoot} />}
    </View>
  );
}
