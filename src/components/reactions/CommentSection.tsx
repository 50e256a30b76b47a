import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMemberName} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import type {
  CommentItem,
  ExpenseEntry,
  ReactionActions,
} from '../../types/timeline';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Dialog} from '../common/Dialog';
import {Section} from '../common/Section';
import {CommentRow} from './CommentRow';
import type {CommentThread} from './commentThreads';
import {LikeButton} from './ReactionButtons';

interface CommentSectionProps {
  entry: ExpenseEntry;
  ledger: LedgerSummary;
  threads: CommentThread[];
  actions: ReactionActions;
  onReply(comment: CommentItem): void;
}

export function CommentSection({
  entry,
  ledger,
  threads,
  actions,
  onReply,
}: CommentSectionProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [commentToDelete, setCommentToDelete] = useState<CommentItem>();
  const closeDialog = () => setCommentToDelete(undefined);
  const likerNames = entry.likedBy
    .map(userId => getMemberName(t, ledger, userId))
    .join(t('reactions.nameSeparator'));

  const renderComment = (comment: CommentItem) => (
    <CommentRow
      key={comment.id}
      comment={comment}
      ledger={ledger}
      onReply={() => onReply(comment)}
      onDelete={() => setCommentToDelete(comment)}
    />
  );

  const renderHint = (text: string) => (
    <AppText variant="detail" color="textSecondary" style={layout.shrink}>
      {text}
    </AppText>
  );

  return (
    <Section title={t('reactions.comments')}>
      <Card style={styles.card}>
        <View style={[layout.row, styles.likes]}>
          <LikeButton
            entry={entry}
            userId={ledger.userId}
            onSetLike={actions.setLike}
          />
          {renderHint(likerNames)}
        </View>
        {threads.length === 0 && renderHint(t('reactions.noComments'))}
        {threads.map(({id, root, replies}) => (
          <Fragment key={id}>
            {root
              ? renderComment(root)
              : renderHint(t('reactions.deletedComment'))}
            {replies.length > 0 && (
              <View style={styles.replies}>{replies.map(renderComment)}</View>
            )}
          </Fragment>
        ))}
      </Card>
      {commentToDelete && (
        <Dialog
          title={t('reactions.deleteTitle')}
          message={t('reactions.deleteMessage')}
          confirmLabel={t('common.delete')}
          confirmVariant="destructive"
          onConfirm={() =>
            actions.deleteComment(commentToDelete).then(closeDialog)
          }
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: spacing.md, paddingTop: 0},
  likes: {
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  // The line starts below the centre of the root comment's avatar.
  replies: {
    gap: spacing.md,
    marginLeft: 13,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
