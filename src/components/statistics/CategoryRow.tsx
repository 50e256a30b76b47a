import {formatCny, isNegativeAmount} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {CategoryTotal} from '../../types/statistics';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {CategoryIcon} from '../expense/CategoryIcon';

export const formatShare = (share: number) =>
  share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;

interface CategoryRowProps extends CategoryTotal {
  color: string;
  /** A row of the pie's legend has a colour swatch in place of the icon and the bar. */
  isLegend: boolean;
  onPress(): void;
}

export function CategoryRow({
  category,
  total,
  share,
  color,
  isLegend,
  onPress,
}: CategoryRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {isLegend ? (
        <View style={[styles.swatch, share > 0 && {backgroundColor: color}]} />
      ) : (
        <CategoryIcon category={category} />
      )}
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <AppText>{t(`categories.${category}`)}</AppText>
          <AppText variant="caption" color="textSecondary" style={layout.grow}>
            {share > 0 && formatShare(share)}
          </AppText>
          <AppText
            isTabular
            variant="bodyStrong"
            color={isNegativeAmount(total) ? 'success' : 'text'}>
            {formatCny(total)}
          </AppText>
        </View>
        {!isLegend && (
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {width: `${share * 100}%`, backgroundColor: color},
              ]}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  swatch: {width: 12, height: 12, borderRadius: radii.round},
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  bar: {height: 4, borderRadius: radii.round},
}));
