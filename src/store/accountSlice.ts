import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountState} from '../types/account';

const initialState: AccountState = {
  account: null,
  isSyncEnabled: false,
  needsSignIn: false,
  profileGeneration: 0,
  hasProfileFailed: false,
};

/** A copy of the account manager's state. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccountState: (_state, {payload}: PayloadAction<AccountState>) =>
      payload,
  },
});

export const {setAccountState} = accountSlice.actions;
