import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import type {LocalDate, RateSet} from '@tallygoose/core';
import type {Settings} from '../types/settings';
import {getToday} from '../utils/getToday';
import type {StoreDependencies} from './serviceContext';

interface RatesState {
  rateSet: RateSet | null;
  isFetching: boolean;
}

/** Fetches the RateSet unless today's fetch has succeeded and `isForced` is false. A failure keeps the previous set. */
export const refreshRates = createAsyncThunk<
  {rateSet: RateSet; fetchDay: LocalDate},
  {isForced: boolean},
  {extra: StoreDependencies; state: {rates: RatesState; settings: Settings}}
>(
  'rates/refresh',
  async (_options, {extra}) => ({
    fetchDay: getToday(extra.platform.clock),
    rateSet: await extra.api.getRates(),
  }),
  {
    condition({isForced}, {extra, getState}) {
      const {rates, settings} = getState();
      const isDue =
        settings.lastRateFetchDay !== getToday(extra.platform.clock);
      return !rates.isFetching && (isForced || isDue || !rates.rateSet);
    },
  },
);

const initialState: RatesState = {rateSet: null, isFetching: false};

export const ratesSlice = createSlice({
  name: 'rates',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addAsyncThunk(refreshRates, {
      pending(state) {
        state.isFetching = true;
      },
      fulfilled(state, {payload}) {
        state.rateSet = payload.rateSet;
      },
      settled(state) {
        state.isFetching = false;
      },
    });
  },
});
