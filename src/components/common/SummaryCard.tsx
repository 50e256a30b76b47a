import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';

/** The translucent card in a screen's header. Its figures wrap when they do not fit side by side. */
export function SummaryCard({children}: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

interface SummaryFigureProps {
  label: string;
  value: string;
  isPrimary?: boolean;
  /** For a figure that is not aligned with a primary one. */
  isCompact?: boolean;
}

export function SummaryFigure({
  label,
  value,
  isPrimary,
  isCompact,
}: SummaryFigureProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      <AppText variant="overline" color="onPrimary">
        {label}
      </AppText>
      <AppText
        isTabular
        variant={isPrimary ? 'figure' : 'body'}
        color="onPrimary"
        style={!isCompact && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.headerOverlay,
  },
  figure: {gap: 2, maxWidth: '100%'},
  value: {lineHeight: 30},
}));
