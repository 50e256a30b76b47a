import {LIMITS} from '@tallygoose/core';
import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {getMemberName} from '../../i18n/labels';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import type {DetailFocus} from '../../types/routes';
import type {
  CommentDraft,
  CommentItem,
  ExpenseEntry,
  ReactionActions,
} from '../../types/timeline';
import {Composer, type ComposerHandle} from '../common/Composer';
import {Notice} from '../common/Notice';
import {ScreenContent} from '../common/Screen';
import {useEndAnchor} from '../common/useEndAnchor';
import {CommentSection} from './CommentSection';
import {groupCommentThreads} from './commentThreads';
import {shouldShowReactions} from './shouldShowReactions';

export interface CommentableContentProps {
  entry: ExpenseEntry;
  ledger: LedgerSummary;
  focus: DetailFocus | undefined;
  reactionActions: ReactionActions;
  /** Undefined while it is being read. */
  initialDraft: CommentDraft | undefined;
  onChangeDraft(draft: CommentDraft): void;
  /** The sections above the comments. */
  children: ReactNode;
}

/**
 * A screen's scrolling content. In a shared ledger it ends with the expense's comments, above their composer.
 * `children` stays mounted, with any open dialog, when the ledger becomes shared.
 */
export function CommentableContent({
  entry,
  ledger,
  focus,
  reactionActions,
  initialDraft,
  onChangeDraft,
  children,
}: CommentableContentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const isDraftLoaded = initialDraft !== undefined;
  const typedBodyRef = useRef<string>(undefined);
  const [chosenParentId, setParentId] = useState<string | null>();
  const parentId =
    chosenParentId === undefined
      ? (initialDraft?.parentId ?? null)
      : chosenParentId;
  const parent = entry.comments.find(({id}) => id === parentId);
  const threads = groupCommentThreads(entry.comments);
  const areCommentsShown = shouldShowReactions(ledger, entry);

  const {scrollProps, setIsAnchored} = useEndAnchor(
    () => scrollViewRef.current?.scrollToEnd({animated: false}),
    {startsAtEnd: false},
  );

  useEffect(() => {
    setIsAnchored(focus !== undefined);
    if (focus === 'composer' && isDraftLoaded) {
      composerRef.current?.focus();
    }
  }, [focus, isDraftLoaded, setIsAnchored]);

  function changeBody(body: string) {
    typedBodyRef.current = body;
    onChangeDraft({parentId, body});
  }

  function changeParent(newParentId: string | null) {
    setParentId(newParentId);
    const body = typedBodyRef.current ?? initialDraft?.body ?? '';
    onChangeDraft({parentId: newParentId, body});
  }

  function startReply(comment: CommentItem) {
    changeParent(comment.id);
    composerRef.current?.focus();
  }

  async function sendComment(body: string) {
    const {root, replies = []} = threads.at(-1) ?? {};
    setIsAnchored(!parent || [root, ...replies].includes(parent));
    const isStored = await reactionActions.addComment(entry, {
      parentId: parent?.id ?? null,
      body,
    });
    if (isStored) {
      changeParent(null);
    } else {
      composerRef.current?.restoreText(body);
    }
  }

  return (
    <>
      <ScreenContent
        {...scrollProps}
        ref={scrollViewRef}
        contentContainerStyle={areCommentsShown && styles.content}>
        {children}
        {areCommentsShown && (
          <CommentSection
            entry={entry}
            ledger={ledger}
            threads={threads}
            actions={reactionActions}
            onReply={startReply}
          />
        )}
      </ScreenContent>
      {areCommentsShown && (
        <SafeAreaView edges={['bottom']} style={styles.footer}>
          {parent && (
            <Notice
              isBanner
              tone="accent"
              icon="corner-up-left"
              message={
                parent.createdBy === ledger.userId
                  ? t('reactions.replyingToSelf')
                  : t('reactions.replyingTo', {
                      name: getMemberName(t, ledger, parent.createdBy),
                    })
              }
              action={{
                label: t('common.cancel'),
                onPress: () => changeParent(null),
              }}
            />
          )}
          {initialDraft && (
            <Composer
              ref={composerRef}
              label={t('reactions.comment')}
              placeholder={t('reactions.placeholder')}
              sendLabel={t('reactions.post')}
              maxLength={LIMITS.commentLength}
              initialText={initialDraft.body}
              onChangeText={changeBody}
              onSend={sendComment}
            />
          )}
        </SafeAreaView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingBottom: spacing.lg},
  footer: {backgroundColor: colors.surface},
}));
