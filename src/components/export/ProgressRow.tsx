import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {ExportProgress} from '../../types/export';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

export function ProgressRow({
  step,
  completedCount,
  totalCount,
  onCancel,
}: ExportProgress & {onCancel(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`exporting.steps.${step}`);
  const percentage = Math.round(
    (100 * completedCount) / Math.max(totalCount, 1),
  );
  return (
    <View style={layout.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[layout.fill, layout.stack]}>
        <View style={layout.row}>
          <AppText variant="label" style={layout.fill}>
            {label}
          </AppText>
          {totalCount > 0 && (
            <AppText isTabular variant="caption" color="textSecondary">
              {completedCount + 1} / {totalCount}
            </AppText>
          )}
        </View>
        <View style={styles.track}>
          <View style={[styles.indicator, {width: `${percentage}%`}]} />
        </View>
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {borderRadius: radii.round, backgroundColor: colors.accentTint},
  indicator: {
    height: 6,
    minWidth: 6,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
