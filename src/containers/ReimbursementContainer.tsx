import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useClaimSelection} from '../hooks/useClaimSelection';
import {useClaimStatusActions} from '../hooks/useClaimStatusActions';
import {useExport} from '../hooks/useExport';
import {useQueryRefresh} from '../hooks/useQueryRefresh';
import {useLocale} from '../i18n/useLocale';
import {ReimbursementScreen} from '../screens/ReimbursementScreen';
import {
  CLAIM_TAGS,
  useGetClaimDetailsQuery,
  useReadClaimInfiniteQuery,
  useSaveClaimDetailsMutation,
  useSummarizeClaimQuery,
} from '../store/claimEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {useListTagsQuery} from '../store/tagEndpoints';
import type {LedgerTabParamList} from '../types/routes';
import {SubmittedClaimContainer} from './SubmittedClaimContainer';

export function ReimbursementContainer({
  navigation,
}: BottomTabScreenProps<LedgerTabParamList, 'Reimbursement'>) {
  const appLocale = useLocale();
  const controls = useClaimSelection();
  const {selection} = controls;
  const listQuery = useReadClaimInfiniteQuery(selection.filter);
  useQueryRefresh(listQuery.refetch, CLAIM_TAGS, listQuery.data?.pages.length);
  const {hasNextPage, fetchNextPage} = listQuery;
  const summaryQuery = useSummarizeClaimQuery(selection);
  useQueryRefresh(summaryQuery.refetch, CLAIM_TAGS);
  // The screen waits for this last query, and so appears with its summary in one render.
  const detailsQuery = useGetClaimDetailsQuery();
  const {data: availableTags = []} = useListTagsQuery(
    selection.filter.ledgerIds,
  );
  const [saveDetails] = useSaveClaimDetailsMutation();
  const {markSelection, markSubmitted} = useClaimStatusActions(selection);
  const exportControls = useExport(
    {selection},
    detailsQuery.data?.locale ?? appLocale,
  );

  return (
    <ReimbursementScreen
      controls={controls}
      pages={listQuery.data?.pages}
      summary={summaryQuery.data}
      details={detailsQuery.data}
      availableTags={availableTags}
      query={
        [summaryQuery, detailsQuery].find(({isError}) => isError) ?? listQuery
      }
      submittedClaim={<SubmittedClaimContainer controls={controls} />}
      exportControls={exportControls}
      onLoadMore={() => hasNextPage && fetchNextPage()}
      onSaveDetails={details => hasSucceeded(saveDetails(details))}
      onMarkSelection={markSelection}
      onMarkSubmitted={markSubmitted}
      onOpenChat={() => navigation.navigate('Chat')}
    />
  );
}
