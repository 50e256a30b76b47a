import {BASE_CURRENCY} from '@tallygoose/core';
import {getLocalCurrency} from '@tallygoose/core/extraction';
import {useMemo} from 'react';
import {useLedger} from '../contexts/LedgerContext';
import {useToday, useTimeZone} from '../contexts/TodayContext';
import {useDraftActions} from '../hooks/useDraftActions';
import {useExampleDraft} from '../hooks/useExampleDraft';
import {useRateStatus} from '../hooks/useRateStatus';
import {ChatScreen} from '../screens/ChatScreen';
import {
  useDeleteMessageMutation,
  useListRecentCurrenciesQuery,
  useReadThreadInfiniteQuery,
  useSendMessageMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {useAppSelector} from '../store/hooks';
import {useGetMonthTotalsQuery} from '../store/ledgerEndpoints';
import {
  useGetPinnedTagQuery,
  useListTagsQuery,
  usePinTagMutation,
} from '../store/tagEndpoints';
import {AiBoostContainer} from './AiBoostContainer';
import {ChatComposerContainer} from './ChatComposerContainer';

const DEFAULT_CURRENCIES = [BASE_CURRENCY, 'USD', 'EUR'];

export function ChatContainer() {
  const {id: ledgerId} = useLedger();
  const {timeZone} = useTimeZone();
  const isAiBoostOn = useAppSelector(state => state.settings.aiBoost);
  const rateStatus = useRateStatus();
  const draftActions = useDraftActions();
  const threadQuery = useReadThreadInfiniteQuery(ledgerId);
  const {hasNextPage, fetchNextPage} = threadQuery;
  const exampleDraft = useExampleDraft(ledgerId);
  const {data: monthTotals} = useGetMonthTotalsQuery(useToday());
  const {data: recentCurrencies = []} = useListRecentCurrenciesQuery(ledgerId);
  const {data: availableTags = []} = useListTagsQuery([ledgerId]);
  const {data: pinnedTag = null} = useGetPinnedTagQuery(ledgerId);
  const [sendMessage] = useSendMessageMutation();
  const [deleteMessage] = useDeleteMessageMutation();
  const [pinTag] = usePinTagMutation();

  const pages = threadQuery.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items).reverse(),
    [pages],
  );
  const localCurrency = getLocalCurrency(timeZone);

  return (
    <ChatScreen
      items={items}
      threadQuery={threadQuery}
      exampleDraft={exampleDraft}
      monthTotal={monthTotals && (monthTotals.byLedgerId[ledgerId] ?? '0.00')}
      rateStatus={rateStatus}
      suggestedCurrencies={[
        ...(localCurrency ? [localCurrency] : []),
        ...recentCurrencies,
        ...DEFAULT_CURRENCIES,
      ]}
      availableTags={availableTags}
      pinnedTag={pinnedTag}
      draftActions={draftActions}
      composer={<ChatComposerContainer />}
      renderAiBoost={draft => isAiBoostOn && <AiBoostContainer draft={draft} />}
      onSendExample={text => sendMessage({ledgerId, text})}
      onDeleteMessage={deleteMessage}
      onPinTag={tag => hasSucceeded(pinTag({ledgerId, tag}))}
      onLoadEarlier={() => hasNextPage && fetchNextPage()}
    />
  );
}
