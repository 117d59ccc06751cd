import { getOfficialHost } from '../../src/utils/officialSite';

test.each([
  ['https://eshram.gov.in/', 'eshram.gov.in'],
  ['https://www.myscheme.gov.in/schemes/apy?lang=hi', 'www.myscheme.gov.in'],
  ['HTTPS://ESIC.NIC.IN', 'esic.nic.in'],
])('%s is official', (url, host) => {
  expect(getOfficialHost(url)).toBe(host);
});

test.each([
  'http://eshram.gov.in/',
  'https://example.com/x.gov.in',
  'https://example.com?x.gov.in',
  'https://example.com#x.gov.in',
  'https://example.com\\x.gov.in',
  'https://gov.in.example.com',
  'https://eshram.gov.in.example.com/',
  'https://notgov.in/',
  'https://eshram.gov.in@example.com/',
  'https://user:password@eshram.gov.in/',
  'https://eshram.gov.in\n.example.com',
  'intent://eshram.gov.in/',
  '',
])('%j is not official', (url) => {
  expect(getOfficialHost(url)).toBeNull();
});
