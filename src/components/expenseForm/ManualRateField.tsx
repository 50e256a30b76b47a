import {BASE_CURRENCY, parseRateInput} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {AppTextInput} from '../common/AppTextInput';
import {FieldError} from '../common/FieldError';
import {Notice} from '../common/Notice';

/** The beginning of a rate below 1, such as `0.0`. */
const INCOMPLETE_RATE_PATTERN = /^0*[.,]?0*$/;

interface ManualRateFieldProps {
  currency: string;
  text: string;
  onChangeText(text: string): void;
}

export function ManualRateField({
  currency,
  text,
  onChangeText,
}: ManualRateFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isInvalid =
    !INCOMPLETE_RATE_PATTERN.test(text) && parseRateInput(text) === null;
  return (
    <Notice message={t('expenseForm.manualRate.title', {currency})}>
      <View style={layout.row}>
        <AppText color="warning">
          {t('expenseForm.manualRate.prefix', {currency})}
        </AppText>
        <AppTextInput
          inputMode="decimal"
          label={t('expenseForm.manualRate.label')}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <AppText color="warning">{BASE_CURRENCY}</AppText>
      </View>
      {isInvalid && (
        <FieldError message={t('expenseForm.manualRate.invalid')} />
      )}
    </Notice>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    flex: 1,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
}));
