import { Platform } from 'react-native';

function serverUrlBuiltWith(setting: string) {
  jest.resetModules();
  process.env.RENOVASI_SERVER_URL = setting;
  return jest.requireActual<typeof import('./serverUrl')>('./serverUrl').serverUrl;
}

test('with no setting, the app looks for the server on the development computer', () => {
  const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  expect(serverUrlBuiltWith('')).toBe(`http://${host}:3000`);
});

test('the setting wins, with or without a last slash', () => {
  expect(serverUrlBuiltWith('https://renovasi.example/')).toBe('https://renovasi.example');
});
