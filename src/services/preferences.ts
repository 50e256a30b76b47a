/** Settings and the RateSet: the only data outside SQLite. They belong to the device, not to an account. */
import {type RateSet, rateSetSchema} from '@tallygoose/core';
import type {KeyValueStorage} from '../platform/keyValueStorage';
import {type Settings, settingsSchema} from '../types/settings';

export interface Preferences {
  settings: Settings;
  rateSet: RateSet | null;
}

async function readJson(storage: KeyValueStorage, key: keyof Preferences) {
  return JSON.parse((await storage.getItem(key)) ?? '{}') as unknown;
}

export async function loadPreferences(
  storage: KeyValueStorage,
): Promise<Preferences> {
  const [settings, rateSet] = await Promise.all([
    readJson(storage, 'settings'),
    readJson(storage, 'rateSet'),
  ]);
  return {
    settings: settingsSchema.parse(settings),
    rateSet: rateSetSchema.safeParse(rateSet).data ?? null,
  };
}

export function savePreference<Key extends keyof Preferences>(
  storage: KeyValueStorage,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
