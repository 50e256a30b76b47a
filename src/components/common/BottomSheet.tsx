import {
  type ComponentRef,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Keyboard,
  ScrollView,
  View,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Layer} from './Layer';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 160;

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop, a drag and the Back key. */
  onRequestClose(): void;
}

/** Open while it is mounted, and as tall as its content. */
export function BottomSheet({
  title,
  children,
  footer,
  onRequestClose,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const [bottom] = useState(() => new Animated.Value(-SLIDE_DISTANCE));

  // RBSheet's drag handler keeps the `onClose` of its first render.
  const onRequestCloseRef = useRef(onRequestClose);
  useLayoutEffect(() => {
    onRequestCloseRef.current = onRequestClose;
  });

  useLayoutEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it was mounted.
    Keyboard.dismiss();
    sheetRef.current?.open();
    Animated.timing(bottom, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
    AccessibilityInfo.isReduceMotionEnabled().then(
      isMotionReduced => isMotionReduced && bottom.setValue(0),
    );
  }, [bottom]);

  /** RBSheet cannot refuse to close, so it is reopened in the same render, and the parent decides. */
  function handleClose() {
    sheetRef.current?.open();
    onRequestCloseRef.current();
  }

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={handleClose}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top + spacing.lg}],
        container: [
          styles.sheet,
          {bottom, paddingBottom: Math.max(insets.bottom, spacing.lg)},
        ],
        draggableIcon: styles.handle,
      }}>
      <Layer style={layout.shrink}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            icon="x"
            label={t('common.close')}
            onPress={onRequestClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Layer>
    </RBSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: sizes.maxModalWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {marginBottom: spacing.xs, backgroundColor: colors.border},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
}));
