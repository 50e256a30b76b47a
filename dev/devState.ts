/** What the dev panel controls. It is kept in localStorage, so each origin is its own device. */
import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import {useSyncExternalStore} from 'react';
import type {DevicePermission} from '../src/platform/permissions';
import type {WidgetSnapshot} from '../src/platform/widgets';
import {createEmitter} from '../src/utils/emitter';

export interface TestLogin {
  subject: string;
  name: string;
}

export interface StorePurchase {
  transactionId: string;
  receipt: PurchaseReceipt;
  isPending: boolean;
}

export interface DevState {
  apiUrl: string;
  isOffline: boolean;
  isDiskFull: boolean;
  dayOffset: number;
  deniedPermissions: DevicePermission[];
  /** The cloud account that this device is signed in to. Without one, signing in asks for it. */
  testLogin: TestLogin | null;
  purchase: StorePurchase | null;
  widgetSnapshot: WidgetSnapshot | null;
}

const STORAGE_KEY = 'devState';

const DEFAULT_STATE: DevState = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
  isOffline: false,
  isDiskFull: false,
  dayOffset: 0,
  deniedPermissions: [],
  testLogin: null,
  purchase: null,
  widgetSnapshot: null,
};

const readOverrides = (): Partial<DevState> =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');

const stateChanges = createEmitter();
let state: DevState = {...DEFAULT_STATE, ...readOverrides()};

export function getDevState(): DevState {
  return state;
}

export function updateDevState(changes: Partial<DevState>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readOverrides(), ...changes}),
  );
  state = {...state, ...changes};
  stateChanges.emit();
}

export const subscribeToDevState = stateChanges.subscribe;

export function useDevState(): DevState {
  return useSyncExternalStore(subscribeToDevState, getDevState);
}
