import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from '../theme';
import { isMapAvailable, PinMap } from './PinMap';

jest.mock('../../utils/device/buildSettings', () => ({ hasMapsKey: false }));

test('without a Maps key, only iOS mounts a map', async () => {
  await render(<PinMap centre={{ lat: -6.2, lng: 106.8 }} onMove={() => {}} />, {
    wrapper: ThemeProvider,
  });
  expect(isMapAvailable).toBe(Platform.OS === 'ios');
  expect(screen.queryByTestId('native-map') !== null).toBe(isMapAvailable);
});
