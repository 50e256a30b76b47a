import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {AttachmentStrip} from '../attachments/AttachmentStrip';

/** Aligns with the merchant of an `ExpenseRow`. */
const CARD_INDENT = 52;
const THUMBNAIL_SIZE = 56;

export function CardAttachments(props: ComponentProps<typeof AttachmentStrip>) {
  return (
    props.attachments.length > 0 && (
      <View style={styles.container}>
        <AttachmentStrip {...props} size={THUMBNAIL_SIZE} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {marginLeft: CARD_INDENT},
});
