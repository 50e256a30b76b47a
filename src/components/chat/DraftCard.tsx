import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {useDateFormat} from '../../contexts/TodayContext';
import {getTagLabel} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {DraftActions} from '../../types/draft';
import type {DraftItem} from '../../types/thread';
import {joinDetails} from '../../utils/joinDetails';
import {ButtonRow} from '../common/ActionBar';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {Dialog} from '../common/Dialog';
import {IconButton} from '../common/IconButton';
import {Notice} from '../common/Notice';
import {KindSelector} from '../expense/KindSelector';
import {ManualRateField} from '../expenseForm/ManualRateField';
import {useConversionPreview} from '../expenseForm/useConversionPreview';
import {CardSummary} from './CardSummary';
import {DraftFlags} from './DraftFlags';

interface DraftCardProps {
  draft: DraftItem;
  suggestedCurrencies: readonly string[];
  /** False after a change of role, which leaves only Discard. */
  canConfirm: boolean;
  actions: DraftActions;
  /** The offer, progress or result of AI Boost. */
  aiBoost: ReactNode;
  onEdit(draft: DraftItem): void;
}

export function DraftCard({
  draft,
  suggestedCurrencies,
  canConfirm,
  actions,
  aiBoost,
  onEdit,
}: DraftCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useDateFormat();
  const openExpense = useOpenExpense();
  const {conversion, manualRate, manualRateField, validationError} =
    useConversionPreview(draft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {ledgerId, duplicateExpenseId} = draft;
  const isRecognizing = draft.recognitionStatus === 'pending';
  const [firstAttachment] = draft.attachments;
  const title =
    draft.merchant ||
    (firstAttachment ? t(`attachments.kinds.${firstAttachment.kind}`) : '');

  return (
    <Card role="group" aria-label={t('chat.draft')} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="accent" style={layout.fill}>
          {t('chat.draftHeading')}
        </AppText>
        <IconButton
          icon="x"
          label={t('chat.discardDraft')}
          onPress={() =>
            firstAttachment
              ? setIsDiscarding(true)
              : actions.discardDraft(draft)
          }
        />
      </View>
      <CardSummary
        expense={{...draft, merchant: title, cnyAmount: conversion?.cnyAmount}}
        details={joinDetails(
          formatDateTime(draft.occurredAt, draft.utcOffsetMinutes),
          t(`categories.${draft.category}`),
          ...draft.tags.map(tag => getTagLabel(t, tag)),
        )}
        attachments={draft.attachments}
        isEditable={canConfirm}
      />
      {canConfirm && (
        <>
          {isRecognizing ? (
            <Notice
              isBusy
              tone="accent"
              message={t('chat.recognizing')}
              action={{
                label: t('common.cancel'),
                onPress: () => actions.stopRecognition(draft),
              }}
            />
          ) : (
            <DraftFlags
              draft={draft}
              suggestedCurrencies={suggestedCurrencies}
              onSelectCurrency={currency =>
                actions.updateDraft(draft, {changes: {currency}})
              }
              onEdit={() => onEdit(draft)}
            />
          )}
          {manualRateField && <ManualRateField {...manualRateField} />}
          {duplicateExpenseId !== null && (
            <Notice
              tone="accent"
              icon="copy"
              message={t('chat.possibleDuplicate')}
              action={{
                label: t('chat.viewDuplicate'),
                onPress: () => openExpense({ledgerId, id: duplicateExpenseId}),
              }}
            />
          )}
          {aiBoost}
          <Columns gap={spacing.sm}>
            <KindSelector
              value={draft.kind}
              onChange={kind => actions.updateDraft(draft, {changes: {kind}})}
            />
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('common.edit')}
                onPress={() => onEdit(draft)}
              />
              <Button
                label={t('common.confirm')}
                disabled={validationError !== null}
                onPress={() =>
                  actions.confirmDraft(draft, {changes: {}, manualRate})
                }
              />
            </ButtonRow>
          </Columns>
          {validationError && !isRecognizing && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t(validationError)}
            </AppText>
          )}
        </>
      )}
      {isDiscarding && (
        <Dialog
          title={t('chat.discardTitle')}
          message={t('chat.discardMessage')}
          confirmLabel={t('common.discard')}
          confirmVariant="destructive"
          onConfirm={() => actions.discardDraft(draft)}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingTop: 0, borderWidth: 1, borderColor: colors.accentTint},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
}));
