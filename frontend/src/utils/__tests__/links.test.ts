import { isInsecureServerUrl } from '../links';

it.each([
  'https://example.com',
  'example.com',
  'http://localhost:8000',
  'http://192.168.1.20:8000',
  'http://172.31.0.1',
  'http://100.100.1.1',
  'http://office.local',
  'http://[fd00::1]:8000',
])('accepts the server %s', (url) => {
  expect(isInsecureServerUrl(url)).toBe(false);
});

it.each([
  'http://example.com',
  'HTTP://example.com/',
  'http://172.32.0.1',
  'http://10.0.0.1.example.com',
  'http://134744072',
])('refuses the server %s', (url) => {
  expect(isInsecureServerUrl(url)).toBe(true);
});
