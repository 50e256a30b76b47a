import {
  canChangeKind,
  canChangeStatus,
  REIMBURSEMENT_STATUSES,
} from './classification';

describe('canChangeStatus', () => {
  it.each([
    ['pending', ['submitted']],
    ['submitted', ['pending', 'reimbursed']],
    ['reimbursed', ['submitted']],
  ])('from %s permits only %j', (currentStatus, expected) => {
    expect(
      REIMBURSEMENT_STATUSES.filter(status =>
        canChangeStatus(currentStatus, status),
      ),
    ).toEqual(expected);
  });
});

describe('canChangeKind', () => {
  it('permits a change only for personal and pending expenses', () => {
    expect([null, ...REIMBURSEMENT_STATUSES].filter(canChangeKind)).toEqual([
      null,
      'pending',
    ]);
  });
});
