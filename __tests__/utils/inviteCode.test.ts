import { parseInstallReferrer, parseInviteLink } from '../../src/utils/inviteCode';

test.each([
  'https://rozkaam.example/invite/K7M2QX9D',
  'https://rozkaam.example/invite/k7m2qx9d/',
  'https://rozkaam.example/invite/K7M2QX9D?utm_source=chat',
  'rozkaam://invite/K7M2QX9D',
])('reads the code of %s', (url) => {
  expect(parseInviteLink(url)).toBe('K7M2QX9D');
});

test.each([
  'https://rozkaam.example/',
  'rozkaam://invite/',
  'rozkaam://invite/K7M2QX9DX',
  'rozkaam://uninvite/K7M2QX9D',
])('finds no code in %s', (url) => {
  expect(parseInviteLink(url)).toBeNull();
});

test.each([
  ['invite=K7M2QX9D', 'K7M2QX9D'],
  ['utm_source=chat&invite=k7m2qx9d', 'K7M2QX9D'],
  ['utm_source=google-play&utm_medium=organic', null],
])('reads the install referrer %s as %s', (referrer, expected) => {
  expect(parseInstallReferrer(referrer)).toBe(expected);
});
