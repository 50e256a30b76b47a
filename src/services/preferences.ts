/** Settings and the RateSet: the only data outside SQLite. They belong to the device, not to an account. */
import {type RateSet, rateSetSchema} from '@tallygoose/core';
import type {KeyValueStorage} from '../platform/keyValueStorage';
import {type Settings, settingsSchema} from '../types/settings';

interface Preferences {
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

/** Settings say when the rates were last fetched, so they are never stored without the RateSet. */
export async function savePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  for (const key of ['rateSet', 'settings'] as const) {
    await storage.setItem(key, JSON.stringify(preferences[key]));
  }
}
