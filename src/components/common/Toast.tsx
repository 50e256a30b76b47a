import {useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CurrentToastContext, useShowToast} from '../../contexts/ToastContext';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/**
 * At the top of its layer, where the keyboard cannot cover it. It floats below the root's title, and takes a row of a modal.
 * A toast with an action belongs to the screen, so no modal shows it.
 */
export function Toast({isInRootLayer}: {isInRootLayer: boolean}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  const showToast = useShowToast();
  if (!toast || (toast.action && !isInRootLayer)) {
    return null;
  }
  const {message, action} = toast;
  return (
    <View
      style={[
        styles.container,
        isInRootLayer && [
          styles.overlay,
          {top: insets.top + sizes.headerHeight - spacing.md},
        ],
      ]}>
      <View role="status" style={styles.toast}>
        <View style={styles.message}>
          <AppText variant="label" color="surface">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            style={layout.touchTarget}
            onPress={() => {
              showToast(null);
              return action.onPress();
            }}>
            <AppText variant="subheading" color="accentTint">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  overlay: {position: 'absolute', left: 0, right: 0, zIndex: 1},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: sizes.maxModalWidth,
    width: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  message: {flex: 1, paddingVertical: spacing.md, pointerEvents: 'none'},
}));
