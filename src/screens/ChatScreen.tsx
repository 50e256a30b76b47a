import {type Amount, formatCny, type RecordKey} from '@tallygoose/core';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportProgress} from '../components/attachments/ImportProgress';
import {DraftCard} from '../components/chat/DraftCard';
import {EmptyThread} from '../components/chat/EmptyThread';
import {PinnedTagSheet} from '../components/chat/PinnedTagSheet';
import {Thread} from '../components/chat/Thread';
import {useEditedDraft} from '../components/chat/useEditedDraft';
import {Notice} from '../components/common/Notice';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen} from '../components/common/Screen';
import {HeaderButton} from '../components/common/ScreenHeader';
import {WarmUp} from '../components/common/WarmUp';
import {ExpenseFormSheet} from '../components/expenseForm/ExpenseFormSheet';
import {FormWarmUp} from '../components/expenseForm/FormWarmUp';
import {LedgerHeader} from '../components/ledger/LedgerHeader';
import {RatesBanner} from '../components/rates/RatesBanner';
import {useLedger} from '../contexts/LedgerContext';
import {useDateFormat, useToday} from '../contexts/TodayContext';
import {getTagLabel} from '../i18n/labels';
import type {DraftActions} from '../types/draft';
import type {RateStatus} from '../types/rates';
import type {DraftItem, ThreadItem} from '../types/thread';
import {canEditExpenses} from '../utils/canEditExpenses';
import {joinDetails} from '../utils/joinDetails';

interface ChatScreenProps {
  /** Oldest first. */
  items: ThreadItem[] | undefined;
  threadQuery: QueryStatus;
  /** Rendered once and never shown. */
  exampleDraft: DraftItem | undefined;
  monthTotal: Amount | undefined;
  rateStatus: RateStatus;
  suggestedCurrencies: string[];
  availableTags: string[];
  pinnedTag: string | null;
  draftActions: DraftActions;
  composer: ReactNode;
  renderAiBoost(draft: DraftItem): ReactNode;
  onSendExample(text: string): unknown;
  onDeleteMessage(key: RecordKey): unknown;
  onPinTag(tag: string | null): Promise<boolean>;
  onLoadEarlier(): void;
}

export function ChatScreen({
  items,
  threadQuery,
  exampleDraft,
  monthTotal,
  rateStatus,
  suggestedCurrencies,
  availableTags,
  pinnedTag,
  draftActions,
  composer,
  renderAiBoost,
  onSendExample,
  onDeleteMessage,
  onPinTag,
  onLoadEarlier,
}: ChatScreenProps) {
  const {t} = useTranslation();
  const ledger = useLedger();
  const monthName = useDateFormat().formatPattern(useToday(), 'month');
  const [editedDraft, setEditedDraft] = useEditedDraft(items, onLoadEarlier);
  const [isPinningTag, setIsPinningTag] = useState(false);
  const canSend = canEditExpenses(ledger);

  const renderDraft = (draft: DraftItem) => (
    <DraftCard
      key={draft.id}
      draft={draft}
      suggestedCurrencies={suggestedCurrencies}
      canConfirm={canSend}
      actions={draftActions}
      aiBoost={renderAiBoost(draft)}
      onEdit={setEditedDraft}
    />
  );

  const renderForm = (draft: DraftItem) => (
    <ExpenseFormSheet
      record={draft}
      attachments={draft.attachments}
      availableTags={availableTags}
      onSubmit={edit => draftActions.confirmDraft(draft, edit)}
      onSaveDraft={edit => draftActions.updateDraft(draft, edit)}
      onClose={() => setEditedDraft(undefined)}
    />
  );

  return (
    <Screen>
      <LedgerHeader
        canSubtitleWrap
        title={ledger.name}
        subtitle={joinDetails(monthName, monthTotal && formatCny(monthTotal))}
        actions={
          canSend && (
            <HeaderButton
              icon="tag"
              label={t('tags.pin')}
              onPress={() => setIsPinningTag(true)}
            />
          )
        }
      />
      {canSend && <RatesBanner status={rateStatus} />}
      {!items ? (
        <QueryState query={threadQuery} />
      ) : items.length === 0 ? (
        <EmptyThread canSend={canSend} onSelectExample={onSendExample} />
      ) : (
        <Thread
          items={items}
          onDeleteMessage={onDeleteMessage}
          onLoadEarlier={onLoadEarlier}
          renderDraft={renderDraft}
        />
      )}
      {exampleDraft && (
        <>
          <WarmUp isUrgent>{renderDraft(exampleDraft)}</WarmUp>
          <FormWarmUp draft={exampleDraft}>
            {renderForm(exampleDraft)}
          </FormWarmUp>
        </>
      )}
      <ImportProgress isBanner targetId={ledger.id} />
      {canSend && pinnedTag !== null && (
        <Notice
          isBanner
          tone="accent"
          icon="tag"
          message={t('tags.pinned', {tag: getTagLabel(t, pinnedTag)})}
          action={{label: t('tags.unpin'), onPress: () => onPinTag(null)}}
        />
      )}
      {canSend ? (
        composer
      ) : (
        <Notice
          isBanner
          tone="neutral"
          icon="eye"
          message={t('chat.readOnly')}
        />
      )}
      {editedDraft && renderForm(editedDraft)}
      {isPinningTag && (
        <PinnedTagSheet
          availableTags={availableTags}
          pinnedTag={pinnedTag}
          onPinTag={onPinTag}
          onClose={() => setIsPinningTag(false)}
        />
      )}
    </Screen>
  );
}
