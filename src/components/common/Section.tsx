import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';

type SectionProps = PropsWithChildren<{title?: string; footnote?: string}>;

export function Section({title, footnote, children}: SectionProps) {
  return (
    <View style={layout.stack}>
      {title !== undefined && (
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** A section whose children are the rows of one card. */
export function ListSection({children, ...props}: SectionProps) {
  const styles = useStyles();
  return (
    <Section {...props}>
      <Card style={styles.card}>
        {Children.map(
          children,
          row => row && <View style={styles.row}>{row}</View>,
        )}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: 0, paddingVertical: 0, overflow: 'hidden'},
  // The negative margin clips the separator above the first row.
  row: {
    marginTop: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
