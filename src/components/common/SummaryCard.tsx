import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {radii, spacing, typography} from '../../styles/theme';
import {useFittedFontSize} from '../../styles/useFittedFontSize';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {CARD_MARGINS} from './Card';

/** Figures of different sizes share one line. */
const MIN_LINE_HEIGHT = 30;

/** The translucent card on the header's colour, at the top of a screen's scrolling content. Its figures wrap when they do not fit side by side. */
export function SummaryCard({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

interface SummaryFigureProps {
  label: string;
  value: string;
  isPrimary?: boolean;
}

export function SummaryFigure({label, value, isPrimary}: SummaryFigureProps) {
  const styles = useStyles();
  const variant = isPrimary ? 'figure' : 'body';
  const fontSize = useFittedFontSize(value, typography[variant], CARD_MARGINS);
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      <AppText variant="overline" color="onPrimary">
        {label}
      </AppText>
      <AppText
        isTabular
        variant={variant}
        color="onPrimary"
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: Math.max(MIN_LINE_HEIGHT, fontSize + spacing.xs),
        }}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    padding: spacing.lg,
    paddingTop: 0,
    backgroundColor: colors.header,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.headerOverlay,
  },
  figure: {gap: 2, maxWidth: '100%'},
}));
