import {saveLocalChanges} from '../../src/database/recordRepository';
import {resolveLocale} from '../../src/i18n/resolveLocale';
import type {PlatformServices} from '../../src/platform';
import {createLedger} from '../../src/services/ledgers';
import {getServiceContext} from '../../src/store/serviceContext';
import {openStore} from '../../src/store/store';
import {createSampleExpenses} from './sampleExpenses';
import {shareWithFamily} from './sampleFamily';
import {SAMPLE_LEDGERS} from './sampleLedgers';
import {createSampleReceipts} from './sampleReceipts';

/** Adds the sample ledgers to the device's database, which the app must not have open. `hasFamily` signs the device in. */
export async function loadSampleData(
  platform: PlatformServices,
  {hasFamily}: {hasFamily: boolean},
): Promise<void> {
  const store = await openStore(platform);
  const getContext = () =>
    store.dispatch((dispatch, getState, extra) =>
      getServiceContext({dispatch, getState, extra}),
    );
  const locale = resolveLocale(
    store.getState().settings.locale,
    platform.languageTag,
  );
  for (const ledger of SAMPLE_LEDGERS) {
    const context = getContext();
    const ledgerId = await createLedger(context, ledger.names[locale]);
    const expenses = createSampleExpenses(
      ledger,
      {ledgerId, createdBy: context.userId},
      platform.clock,
    );
    const receipts = await createSampleReceipts(platform, context, expenses);
    await context.database.runTransaction(transaction =>
      saveLocalChanges(transaction, [...expenses, ...receipts]),
    );
    if (hasFamily && ledger.kind === 'personal') {
      await shareWithFamily(getContext, {ledgerId, expenses, locale}).catch(
        error => console.warn('The sample family needs the API server', error),
      );
    }
  }
  await getContext().syncClient.stopSync();
  await getContext().database.close();
}
