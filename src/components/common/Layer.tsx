import {useContext} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {AppLockContext} from '../../contexts/AppLockContext';
import {useIsTopLayer} from '../../contexts/LayerStackContext';
import {layout} from '../../styles/layout';
import {LockOverlay} from './LockOverlay';
import {Toast} from './Toast';

/**
 * The app's root, or the content of a modal. Only the top layer is read by screen readers, and it shows the toast.
 * Each layer applies the app lock itself, because on iOS nothing can be shown above a modal from outside it.
 */
export function Layer({
  isRoot = false,
  children,
  ...props
}: ViewProps & {isRoot?: boolean}) {
  const isTopLayer = useIsTopLayer(isRoot);
  const appLock = useContext(AppLockContext);
  // Hiding a collapsable view moves its children to another native parent, and Android dismisses a modal that moves.
  return (
    <View {...props} collapsable={false} aria-hidden={!isTopLayer}>
      <View
        collapsable={false}
        style={[
          isRoot ? layout.fill : styles.modalContent,
          appLock?.state === 'locked' && styles.hidden,
        ]}>
        {isTopLayer && <Toast isInRootLayer={isRoot} />}
        {children}
      </View>
      {appLock && appLock.state !== 'unlocked' && <LockOverlay {...appLock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  modalContent: {flexGrow: 1, flexShrink: 1},
  hidden: Platform.select({
    // On iOS, `display: 'none'` unmounts the native views, open modals included.
    ios: {...StyleSheet.absoluteFill, opacity: 0},
    default: {display: 'none'},
  }),
});
