import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SyncStatus} from '../types/sync';

const initialState: SyncStatus = {
  isSyncing: false,
  progress: null,
  lastSyncedAt: null,
  problem: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(status, {payload}: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, payload);
    },
  },
});

export const {updateSyncStatus} = syncSlice.actions;
