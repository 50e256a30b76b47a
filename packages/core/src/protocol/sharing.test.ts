import {findInviteToken} from './sharing';

const TOKEN = '0123456789abcdef0123456789abcdef';

it.each([
  `https://tallygoose.test/invite/${TOKEN}`,
  `tallygoose://invite/${TOKEN}`,
  `https://tallygoose.test/invite/${TOKEN}?from=singlemessage`,
  `一起记账吧：https://tallygoose.test/invite/${TOKEN}。7 天内有效`,
])('finds the token in %s', text => {
  expect(findInviteToken(text)).toBe(TOKEN);
});

it.each(['', TOKEN, `https://tallygoose.test/invite/${TOKEN.slice(1)}`])(
  'finds no token in "%s"',
  text => {
    expect(findInviteToken(text)).toBeNull();
  },
);
