import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import type {ExpenseEntry, ReactionActions} from '../../types/timeline';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {getAuthorLabel} from './commentLabels';
import {CommentButton, LikeButton} from './ReactionButtons';

interface CardReactionsProps {
  entry: ExpenseEntry;
  ledger: LedgerSummary;
  onSetLike: ReactionActions['setLike'];
}

/** The likes and the latest comments at the end of a timeline card. */
export function CardReactions({entry, ledger, onSetLike}: CardReactionsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const openExpense = useOpenExpense();
  const {comments, commentCount} = entry;
  return (
    <View style={[styles.container, commentCount === 0 && styles.compact]}>
      <View style={[layout.row, styles.buttons]}>
        <LikeButton
          entry={entry}
          userId={ledger.userId}
          onSetLike={onSetLike}
        />
        <CommentButton
          count={commentCount}
          onPress={() => openExpense(entry, 'composer')}
        />
      </View>
      {commentCount > 0 && (
        <Touchable
          onPress={() => openExpense(entry, 'comments')}
          style={styles.comments}>
          {comments.map(comment => (
            <AppText key={comment.id} variant="detail" numberOfLines={2}>
              <AppText variant="label" color="accent">
                {t('reactions.previewAuthor', {
                  authors: getAuthorLabel(t, ledger, comment),
                })}
              </AppText>
              {comment.body}
            </AppText>
          ))}
          {commentCount > comments.length && (
            <AppText variant="detail" color="textSecondary">
              {t('reactions.showAllComments', {commentCount})}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {pointerEvents: 'box-none'},
  buttons: {alignSelf: 'flex-start'},
  // The buttons' touch targets extend into the card's padding.
  compact: {marginTop: -spacing.xs, marginBottom: -spacing.md},
  comments: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
