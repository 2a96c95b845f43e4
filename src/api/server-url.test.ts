import { requireSecureServerUrl } from './server-url';

it.each([
  ['https://relay.example.com', 'https://relay.example.com'],
  [' HTTPS://relay.example.com:8443/ ', 'https://relay.example.com:8443'],
])('accepts %j', (value, expected) => {
  expect(requireSecureServerUrl(value)).toBe(expected);
});

it.each([
  undefined,
  '',
  'relay.example.com',
  'http://relay.example.com',
  'http://localhost:8000',
  'https://',
  'https://example.com/relay',
])('refuses %j', (value) => {
  expect(() => requireSecureServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
