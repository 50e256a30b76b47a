import {saveLocalChanges} from '../../src/database/recordRepository';
import {resolveLocale} from '../../src/i18n/resolveLocale';
import type {PlatformServices} from '../../src/platform';
import {openAccountManager} from '../../src/services/account/accountManager';
import {createLedger} from '../../src/services/ledgers';
import {loadPreferences} from '../../src/services/preferences';
import {createSampleExpenses} from './sampleExpenses';
import {SAMPLE_LEDGERS} from './sampleLedgers';
import {createSampleReceipts} from './sampleReceipts';

/** Adds the sample ledgers to the device's database. The app must not have it open. */
export async function loadSampleData(
  platform: PlatformServices,
): Promise<void> {
  const {settings} = await loadPreferences(platform.keyValueStorage);
  const locale = resolveLocale(settings.locale, platform.languageTag);
  const profile = (await openAccountManager(platform)).getProfile();
  for (const ledger of SAMPLE_LEDGERS) {
    const ledgerId = await createLedger(profile, ledger.names[locale]);
    const expenses = createSampleExpenses(
      ledger,
      {ledgerId, createdBy: profile.userId},
      platform.clock,
    );
    const receipts = await createSampleReceipts(platform, profile, expenses);
    await profile.database.runTransaction(transaction =>
      saveLocalChanges(transaction, [...expenses, ...receipts]),
    );
  }
  await profile.database.close();
}
