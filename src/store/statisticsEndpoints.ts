import {getPendingReimbursements, getStatistics} from '../services/statistics';
import {createWidgetSnapshot} from '../services/widgetSnapshot';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const {
  useGetStatisticsQuery,
  useGetPendingReimbursementsQuery,
  useGetWidgetSnapshotQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getStatistics: build.query({
      queryFn: createQueryFn(getStatistics),
      providesTags: ['expense'],
    }),
    getPendingReimbursements: build.query({
      queryFn: createQueryFn(getPendingReimbursements),
      providesTags: ['expense'],
    }),
    getWidgetSnapshot: build.query({
      queryFn: createQueryFn(createWidgetSnapshot),
      providesTags: ['expense'],
    }),
  }),
});
