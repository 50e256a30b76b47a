import {spawnSync} from 'node:child_process';
import path from 'node:path';

const VALID_LINE = JSON.stringify({
  source: 'message',
  text: 'taxi 30 SAR',
  sentAt: '2027-01-07T09:30:00+03:00',
  timeZone: 'Asia/Riyadh',
  locale: 'en',
});

it('writes the drafts that precede an invalid line, then reports its number and exits with 1', () => {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import=tsx', path.join(__dirname, 'extract.ts')],
    {input: [VALID_LINE, '', '{', VALID_LINE].join('\n'), encoding: 'utf8'},
  );

  expect(JSON.parse(stdout)).toMatchObject([
    {amount: '30.00', currency: 'SAR'},
  ]);
  expect(stderr).toContain('extraction failed at input line 3');
  expect(status).toBe(1);
});
