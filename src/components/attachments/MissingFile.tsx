import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {translateMessage} from '../../i18n/labels';
import {sizes, spacing} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import type {LocalizedMessage} from '../../utils/userError';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

const STATE_ICONS = {
  offline: 'cloud-off',
  notUploaded: 'clock',
  unavailable: 'alert-triangle',
} as const;

const STATES_BY_FAILURE: Partial<
  Record<LocalizedMessage['key'], keyof typeof STATE_ICONS>
> = {
  'sync.errors.offline': 'offline',
  'sync.errors.receiptNotUploaded': 'notUploaded',
};

interface MissingFileProps {
  /** Undefined while the file loads. */
  failure: LocalizedMessage | undefined;
  /** The most that fits in the available space. */
  detail: 'icon' | 'label' | 'sentence';
}

/** Fills the space of an image that is not on this device. */
export function MissingFile({failure, detail}: MissingFileProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (!failure) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textSecondary}
        style={styles.container}
      />
    );
  }
  const state = STATES_BY_FAILURE[failure.key] ?? 'unavailable';
  return (
    <View style={styles.container}>
      <Icon name={STATE_ICONS[state]} size={detail === 'sentence' ? 32 : 18} />
      {detail === 'label' && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}>
          {t(`attachments.states.${state}`)}
        </AppText>
      )}
      {detail === 'sentence' && (
        <AppText color="textSecondary" align="center" style={styles.sentence}>
          {translateMessage(t, failure)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  sentence: {
    maxWidth: sizes.maxMessageWidth,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
});
