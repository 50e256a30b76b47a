import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Rate} from '@tallygoose/core';
import {type Settings, settingsSchema} from '../types/settings';
import {refreshRates} from './ratesSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => settingsSchema.parse({}),
  reducers: {
    updateSettings(settings, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
    setEntitlement(settings, {payload: isPro}: PayloadAction<boolean>) {
      settings.isPro = isPro;
      settings.aiBoost &&= isPro;
    },
    saveManualRate(
      settings,
      {payload}: PayloadAction<{currency: string; rate: Rate | null}>,
    ) {
      if (payload.rate === null) {
        delete settings.manualRates[payload.currency];
      } else {
        settings.manualRates[payload.currency] = payload.rate;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(refreshRates.fulfilled, (settings, {payload}) => {
      settings.lastRateFetchDay = payload.fetchDay;
    });
  },
});

export const {updateSettings, setEntitlement, saveManualRate} =
  settingsSlice.actions;
