import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

const PULSE_ANIMATION = {
  animationName: {to: {opacity: 0.25}},
  animationDuration: '600ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface ListeningBarProps {
  transcript: string;
  onStop(): void;
  onCancel(): void;
}

export function ListeningBar({
  transcript,
  onStop,
  onCancel,
}: ListeningBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View role="group" aria-label={t('dictation.listening')} style={styles.bar}>
      <IconButton icon="x" label={t('dictation.cancel')} onPress={onCancel} />
      <View style={[layout.row, styles.field]}>
        <Animated.View style={!isMotionReduced && PULSE_ANIMATION}>
          <Icon name="mic" size={18} color="accent" />
        </Animated.View>
        <AppText color={transcript ? 'text' : 'accent'} style={layout.fill}>
          {transcript || t('dictation.listening')}
        </AppText>
      </View>
      <IconButton
        icon="check"
        color="onPrimary"
        label={t('dictation.stop')}
        onPress={onStop}
        style={styles.stopButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', alignItems: 'flex-end'},
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.accentTint,
  },
  stopButton: {marginLeft: spacing.sm, backgroundColor: colors.primary},
}));
