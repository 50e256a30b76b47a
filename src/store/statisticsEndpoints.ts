import {getPendingReimbursements, getStatistics} from '../services/statistics';
import {createWidgetSnapshot} from '../services/widgetSnapshot';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const STATISTICS_TAGS = ['expense'] as const;

export const {
  useGetStatisticsQuery,
  useGetPendingReimbursementsQuery,
  useGetWidgetSnapshotQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getStatistics: build.query({
      queryFn: createQueryFn(getStatistics),
      keepUnusedDataFor: 0,
    }),
    getPendingReimbursements: build.query({
      queryFn: createQueryFn(getPendingReimbursements),
      keepUnusedDataFor: 0,
    }),
    getWidgetSnapshot: build.query({
      queryFn: createQueryFn(createWidgetSnapshot),
      providesTags: ['expense'],
    }),
  }),
});
