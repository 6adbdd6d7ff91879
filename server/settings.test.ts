import { readSettings } from './settings';

test('unset and empty variables take their defaults', () => {
  expect(readSettings({ PORT: ' ' })).toEqual({
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 60,
    TRUST_PROXY: false,
  });
});

test('reads each variable', () => {
  expect(
    readSettings({
      HOST: '::',
      PORT: '8080 ',
      RATE_LIMIT_PER_MINUTE: '5',
      TRUST_PROXY: '10.0.0.0/8, ::1',
    }),
  ).toEqual({
    HOST: '::',
    PORT: 8080,
    RATE_LIMIT_PER_MINUTE: 5,
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', '70000', 'a whole number from 0 to 65535'],
  ['PORT', '80a', 'a whole number from 0 to 65535'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'a whole number from 1'],
  ['HOST', 'http://localhost', 'an IP address or a host name'],
  ['TRUST_PROXY', 'nginx', "true, false or the proxies' IP addresses"],
])('%s=%s is refused by name', (name, value, hint) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must be ${hint}`);
});
