/** An action is one step of a schedule. It gets the simulation and a device, and does nothing without a target. */
import {hasPermission} from '@tallygoose/core';
import {listRecords} from '../../support/deviceRecords';

async function listPermittedLedgers(device, permission) {
  return (await device.listLedgers()).filter(({role}) =>
    hasPermission(role, permission),
  );
}

/** Defines an action on a random ledger in which the device's user has `permission`. */
export const defineLedgerAction =
  (permission, runAction) => async (simulation, device) => {
    const ledger = simulation.random.pickElement(
      await listPermittedLedgers(device, permission),
    );
    return ledger && runAction(simulation, device, ledger.id);
  };

/** Defines an action on a random record that the user can see. */
export const defineRecordAction = (type, permission, runAction) =>
  defineLedgerAction(permission, async (simulation, device, ledgerId) => {
    const expenseIds = (await listRecords(device, 'expense')).map(({id}) => id);
    const records = (await listRecords(device, type)).filter(
      record =>
        record.ledgerId === ledgerId &&
        expenseIds.includes(record.expenseId ?? record.id),
    );
    const record = simulation.random.pickElement(records);
    return record && runAction(simulation, device, record);
  });
