import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import type { Position } from '../../../src/utils/device/types';
import { topDialog, until } from './user';

/** Where the map's pin points. */
export function pinPosition(): Position {
  const { latitude, longitude } = screen.getByTestId('native-map').props.region;
  return { lat: latitude, lng: longitude };
}

export async function dragMapTo({ lat, lng }: Position): Promise<void> {
  await fireEvent(screen.getByTestId('native-map'), 'drag', { latitude: lat, longitude: lng });
}

/** Picks `YYYY-MM-DD`, today or later, in an open date picker. */
export async function pickDay(day: string): Promise<void> {
  await until(() => screen.getByTestId('next-month'));
  for (let month = 0; month < 24 && !screen.queryByTestId(`day-${day}`); month++) {
    await fireEvent.press(screen.getByTestId('next-month'));
  }
  await fireEvent.press(screen.getByTestId(`day-${day}`));
}

/** Android gives the press to an open dialog, then to the app, and closes an app that ignores it. */
export async function pressBackButton(): Promise<'stays' | 'leaves'> {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear().mockImplementation();
  const dialog = topDialog();
  if (dialog) await fireEvent(dialog, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  return exitApp.mock.calls.length > 0 ? 'leaves' : 'stays';
}
