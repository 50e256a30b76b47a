import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import type {AttachmentSummary} from '../../types/attachment';
import {AttachmentStrip} from '../attachments/AttachmentStrip';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';

interface CardSummaryProps extends ComponentProps<typeof ExpenseRow> {
  attachments: readonly AttachmentSummary[];
  isEditable?: boolean;
  onPress?(): void;
}

/** The fields and receipts of a card in the thread. A single receipt takes the position of the category's icon. */
export function CardSummary({
  attachments,
  isEditable,
  onPress,
  ...rowProps
}: CardSummaryProps) {
  const hasSingleAttachment = attachments.length === 1;
  const row = <ExpenseRow {...rowProps} hasIcon={!hasSingleAttachment} />;
  const strip = (
    <AttachmentStrip
      attachments={attachments}
      isEditable={isEditable}
      size={sizes.touchTarget}
    />
  );
  return (
    <>
      <View style={layout.row}>
        {hasSingleAttachment && strip}
        {onPress ? (
          <Touchable onPress={onPress} style={styles.target}>
            {row}
          </Touchable>
        ) : (
          <View style={layout.fill}>{row}</View>
        )}
      </View>
      {attachments.length > 1 && (
        <View style={styles.attachments}>{strip}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target includes the card's padding.
  target: {flex: 1, marginVertical: -spacing.md, paddingVertical: spacing.md},
  attachments: {marginLeft: sizes.touchTarget + spacing.sm},
});
