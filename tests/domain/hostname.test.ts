import { hostnameSchema } from '@/domain/dns/hostname';

const LONGEST_HOSTNAME = [63, 63, 63, 61].map((length) => 'a'.repeat(length)).join('.');

test.each([
  [' DNS.Example.net ', 'dns.example.net'],
  ['dns.example.net.\r\n', 'dns.example.net'],
  ['1dot1dot1dot1.cloudflare-dns.com', '1dot1dot1dot1.cloudflare-dns.com'],
  [LONGEST_HOSTNAME, LONGEST_HOSTNAME],
])('accepts %j', (input, expectedHostname) => {
  expect(hostnameSchema.parse(input)).toBe(expectedHostname);
});

test.each([
  ['1.1.1.1', 'hostnameIsIpAddress'],
  ['2606:4700:4700::1111', 'hostnameIsIpAddress'],
  ['https://dns.example.net/dns-query', 'hostnameIsUrl'],
  ['tls://dns.example.net', 'hostnameIsUrl'],
])('field case 8: %j has its own message', (input, expectedCode) => {
  expect(hostnameSchema.safeParse(input).error.issues).toMatchObject([{ message: expectedCode }]);
});

test.each([
  ['  ', 'hostnameRequired'],
  ['localhost', 'hostnameNeedsDot'],
  ['bad host', 'hostnameInvalid'],
  ['-a.example.net', 'hostnameInvalid'],
  ['a..net', 'hostnameInvalid'],
  ['a.net;reboot', 'hostnameInvalid'],
  ['dns.example.net:853', 'hostnameInvalid'],
  ['1.1.1', 'hostnameInvalid'],
  [`${'a'.repeat(64)}.net`, 'hostnameInvalid'],
  [`${LONGEST_HOSTNAME}a`, 'hostnameTooLong'],
])('rejects %j as %s', (input, expectedCode) => {
  expect(hostnameSchema.safeParse(input).error.issues).toMatchObject([{ message: expectedCode }]);
});
