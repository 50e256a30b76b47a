import {completeAnswer} from './answer';

const DRAFT = {
  createdAt: '2027-01-08T08:45:10.001Z',
  occurredAt: '2026-04-25T15:30:00.000Z',
  utcOffsetMinutes: 180,
  flaggedFields: ['occurredAt'],
};

const completeTime = occurredAt =>
  completeAnswer(DRAFT, {occurredAt, flaggedFields: []}, false);

it.each([
  ['no date and no time', DRAFT.createdAt],
  ['the minute of sending', '2027-01-08T08:45:00.000Z'],
  ["the draft's date and no time", '2026-04-25T08:45:00.000Z'],
])(
  "keeps the draft's time and its flag when the answer has %s",
  (_title, occurredAt) => {
    expect(completeTime(occurredAt)).toMatchObject({
      occurredAt: DRAFT.occurredAt,
      flaggedFields: ['occurredAt'],
    });
  },
);

it.each([
  ['another date', '2026-04-26T08:45:00.000Z'],
  ['another time', '2026-04-25T16:30:00.000Z'],
  ['a time on the day of sending', '2027-01-08T05:00:00.000Z'],
])('applies an answer with %s', (_title, occurredAt) => {
  expect(completeTime(occurredAt)).toMatchObject({
    occurredAt,
    flaggedFields: [],
  });
});
