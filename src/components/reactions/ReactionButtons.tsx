import Ionicons from '@expo/vector-icons/Ionicons';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {type ColorName, sizes, spacing} from '../../styles/theme';
import {useTheme} from '../../styles/useTheme';
import type {ExpenseEntry, ReactionActions} from '../../types/timeline';
import {AppText} from '../common/AppText';
import {Touchable, type TouchableProps} from '../common/Touchable';

interface ReactionButtonProps extends Omit<TouchableProps, 'children'> {
  reaction: 'like' | 'comment';
  icon: keyof typeof Ionicons.glyphMap;
  color?: ColorName;
  count: number;
}

/** Shows its name until there is something to count. */
function ReactionButton({
  reaction,
  icon,
  color = 'textSecondary',
  count,
  ...props
}: ReactionButtonProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const name = t(`reactions.${reaction}`);
  return (
    <Touchable
      {...props}
      aria-label={count ? t(`reactions.${reaction}WithCount`, {count}) : name}
      style={styles.button}>
      <Ionicons aria-hidden name={icon} size={20} color={colors[color]} />
      <AppText isTabular variant="detail" color={color}>
        {count || name}
      </AppText>
    </Touchable>
  );
}

interface LikeButtonProps {
  entry: ExpenseEntry;
  userId: string;
  onSetLike: ReactionActions['setLike'];
}

export function LikeButton({entry, userId, onSetLike}: LikeButtonProps) {
  const isLiked = entry.likedBy.includes(userId);
  return (
    <ReactionButton
      role="checkbox"
      aria-checked={isLiked}
      reaction="like"
      icon={isLiked ? 'heart' : 'heart-outline'}
      color={isLiked ? 'danger' : undefined}
      count={entry.likedBy.length}
      onPress={() => onSetLike(entry, !isLiked)}
    />
  );
}

export function CommentButton(props: {count: number; onPress(): void}) {
  return (
    <ReactionButton {...props} reaction="comment" icon="chatbubble-outline" />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
});
