import {prepareAiDisclosure} from '../services/aiBoost/disclosure';
import {runAiBoost} from '../services/aiBoost/runAiBoost';
import {callStore} from '../services/purchases';
import {createQueryFn} from './createQueryFn';
import type {AppDispatch} from './store';
import {taskApi} from './taskApi';

const proApi = taskApi.injectEndpoints({
  endpoints: build => ({
    getProPrice: build.query({
      queryFn: createQueryFn(({platform}, _: void) =>
        callStore(platform.billing.getProPrice()),
      ),
    }),
    obtainPro: build.mutation({
      queryFn: createQueryFn(
        async ({platform: {billing}}, method: 'purchase' | 'restore') => {
          if (method === 'purchase') {
            return (await billing.purchasePro()).status;
          }
          return (await callStore(billing.restorePurchases()))
            ? 'purchased'
            : 'notOwned';
        },
      ),
    }),
    prepareAiDisclosure: build.mutation({
      queryFn: createQueryFn(prepareAiDisclosure),
    }),
    runAiBoost: build.mutation({queryFn: createQueryFn(runAiBoost)}),
  }),
});

export const {
  useGetProPriceQuery,
  useObtainProMutation,
  usePrepareAiDisclosureMutation,
  useRunAiBoostMutation,
} = proApi;

export function abortAiBoost(
  dispatch: AppDispatch,
  fixedCacheKey: string,
): void {
  dispatch(
    proApi.util.getRunningMutationThunk('runAiBoost', fixedCacheKey),
  )?.abort();
}
