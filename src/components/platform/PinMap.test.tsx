import { render, screen } from '@testing-library/react-native';
import { dragMapTo, pinPosition } from '../../../e2e/native/support/gestures';
import { ThemeProvider } from '../theme';
import { PinMap } from './PinMap';

const jakarta = { lat: -6.1754, lng: 106.8272 };
const bandung = { lat: -6.9175, lng: 107.6191 };

test('dragging the map reports the place under the pin', async () => {
  const onMove = jest.fn();
  await render(<PinMap centre={jakarta} onMove={onMove} />, { wrapper: ThemeProvider });
  expect(pinPosition()).toEqual(jakarta);
  await dragMapTo(bandung);
  expect(onMove.mock.calls).toEqual([[bandung]]);
});

test('a new centre moves the map, and does not count as the user moving it', async () => {
  const onMove = jest.fn();
  await render(<PinMap centre={jakarta} onMove={onMove} />, { wrapper: ThemeProvider });
  await screen.rerender(<PinMap centre={bandung} onMove={onMove} />);
  expect(pinPosition()).toEqual(bandung);
  expect(onMove).not.toHaveBeenCalled();
});
