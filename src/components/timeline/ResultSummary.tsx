import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import type {ExpenseSummary} from '../../types/expenseFilter';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {TotalLine} from './TotalLine';

/** It has its height before the count is known, so the list below it does not move. */
export function ResultSummary({
  summary,
}: {
  summary: ExpenseSummary | undefined;
}) {
  const {t} = useTranslation();
  return (
    <View style={layout.column}>
      <Card
        role="group"
        aria-label={t('timeline.results')}
        aria-live="polite"
        style={styles.card}>
        {summary ? (
          <TotalLine
            label={t('timeline.expenseCount', {count: summary.count})}
            total={summary.total}
            color="accent"
          />
        ) : (
          <AppText variant="label" color="textSecondary">
            {t('timeline.counting')}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
