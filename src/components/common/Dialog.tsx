import {
  Fragment,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {AppLockContext} from '../../contexts/AppLockContext';
import {useHasOpenModal} from '../../contexts/LayerStackContext';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Button, type ButtonVariant} from './Button';
import {Layer} from './Layer';

const FADE_DURATION_MS = 120;

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  canConfirm?: boolean;
  isBusy?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

/**
 * Open while it is mounted. Above another modal on iOS it is a window overlay: when two native modals unmount together,
 * the lower one stays presented and blocks every touch.
 */
export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  canConfirm = true,
  isBusy,
  onConfirm,
  onCancel,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isOverlay] = useState(useHasOpenModal() && Platform.OS === 'ios');
  const isAppLocked = useContext(AppLockContext)?.state === 'locked';
  const Host = isOverlay ? FullWindowOverlay : Fragment;

  // Unlike a native modal, an overlay leaves the input below it focused.
  useLayoutEffect(() => {
    if (isOverlay) {
      Keyboard.dismiss();
    }
  }, [isOverlay]);

  return (
    <Host>
      <Modal
        isVisible
        coverScreen={!isOverlay}
        statusBarTranslucent
        aria-label={title}
        animationIn="fadeIn"
        animationInTiming={FADE_DURATION_MS}
        backdropTransitionInTiming={FADE_DURATION_MS}
        // The backdrop follows a rotation only through these.
        deviceWidth={width}
        deviceHeight={height}
        backdropOpacity={1}
        customBackdrop={<View style={styles.backdrop} />}
        // Behind the app lock, cancelling would discard input that the user cannot see.
        onBackButtonPress={() => !isAppLocked && onCancel()}
        style={styles.modal}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {paddingTop: insets.top}]}>
          <Layer style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="textSecondary">{message}</AppText>
              )}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <Button
                variant="plain"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={layout.grow}
              />
              <Button
                variant={confirmVariant}
                label={confirmLabel}
                disabled={!canConfirm}
                isBusy={isBusy}
                onPress={onConfirm}
                style={layout.grow}
              />
            </View>
          </Layer>
        </KeyboardAvoidingView>
      </Modal>
    </Host>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  // KeyboardAvoidingView assumes that its parent starts at the top of the window.
  modal: {marginVertical: 0},
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    paddingTop: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
}));
