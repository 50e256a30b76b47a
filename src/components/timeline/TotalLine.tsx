import {type Amount, formatCny, isNegativeAmount} from '@tallygoose/core';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {type ColorName, spacing} from '../../styles/theme';
import {AppText} from '../common/AppText';

interface TotalLineProps extends ViewProps {
  label: string;
  total: Amount;
  color: ColorName;
}

/** A label with the total of the expenses below it. */
export function TotalLine({
  label,
  total,
  color,
  style,
  ...props
}: TotalLineProps) {
  return (
    <View {...props} accessible style={[styles.line, style]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      <AppText
        isTabular
        variant="label"
        color={isNegativeAmount(total) ? 'success' : color}>
        {formatCny(total)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
