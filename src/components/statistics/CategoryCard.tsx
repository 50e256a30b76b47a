import type {Category} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {assignDistinctHues, CATEGORY_STYLES} from '../../styles/categories';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import type {CategoryTotal} from '../../types/statistics';
import {joinDetails} from '../../utils/joinDetails';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {CategoryPie} from './CategoryPie';
import {CategoryRow, formatShare} from './CategoryRow';

const VIEWS = [
  {name: 'list', icon: 'list'},
  {name: 'pie', icon: 'pie-chart'},
] as const;

interface CategoryCardProps {
  categories: CategoryTotal[];
  onOpenCategory(category: Category): void;
}

export function CategoryCard({categories, onOpenCategory}: CategoryCardProps) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const [view, setView] = useState<'list' | 'pie'>('list');
  const isPie = view === 'pie';
  const rows = assignDistinctHues(categories).map(({hue, ...row}) => ({
    ...row,
    label: `${t(`categories.${row.category}`)} ${formatShare(row.share)}`,
    color: hues[isPie ? hue : CATEGORY_STYLES[row.category].hue].color,
  }));
  const slices = rows.filter(row => row.share > 0);

  return (
    <Card>
      <View style={layout.row}>
        <AppText role="heading" variant="subheading" style={layout.fill}>
          {t('statistics.categories')}
        </AppText>
        <View
          role="radiogroup"
          aria-label={t('statistics.categories')}
          style={styles.viewSelector}>
          {VIEWS.map(({name, icon}) => (
            <IconButton
              key={name}
              role="radio"
              aria-checked={name === view}
              icon={icon}
              label={t(`statistics.views.${name}`)}
              color={name === view ? 'accent' : 'textSecondary'}
              onPress={() => setView(name)}
            />
          ))}
        </View>
      </View>
      {isPie && slices.length > 0 && (
        <CategoryPie
          label={joinDetails(...slices.map(slice => slice.label))}
          slices={slices}
        />
      )}
      <View>
        {rows.map(row => (
          <CategoryRow
            key={row.category}
            {...row}
            isLegend={isPie}
            onPress={() => onOpenCategory(row.category)}
          />
        ))}
      </View>
      {isPie && slices.length < rows.length && (
        <AppText variant="caption" color="textSecondary">
          {t('statistics.excludedFromPie')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewSelector: {flexDirection: 'row', margin: -spacing.sm},
});
