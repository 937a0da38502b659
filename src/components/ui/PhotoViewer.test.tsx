import { act, render, screen } from '@testing-library/react-native';
import { press } from '../../../e2e/native/support/user';
import { PhotoViewer } from './PhotoViewer';

type Finger = [pageX: number, pageY: number];

async function gesture(from: Finger[], to: Finger[]) {
  const { props } = screen.getByTestId('photo-zoom').parent!;
  const event = (fingers: Finger[]) => ({
    nativeEvent: { touches: fingers.map(([pageX, pageY]) => ({ pageX, pageY })) },
  });
  if (!props.onStartShouldSetResponderCapture(event(from))) return;
  await act(() => {
    props.onResponderGrant(event(from));
    props.onResponderMove(event(to));
  });
}

const expectZoom = (scale: number, translateX: number, translateY: number) =>
  expect(screen.getByTestId('photo-zoom')).toHaveStyle({
    transform: [{ translateX }, { translateY }, { scale }],
  });

test('a pinch zooms around the fingers, and a drag stops at the edge of the photo', async () => {
  // The window is 360 by 740.
  await render(<PhotoViewer uri="file:///proof.jpg" label="Proof" onClose={jest.fn()} />);
  await gesture([[100, 100]], [[200, 200]]);
  expectZoom(1, 0, 0);
  await gesture(
    [
      [80, 270],
      [180, 270],
    ],
    [
      [30, 270],
      [230, 270],
    ],
  );
  expectZoom(2, 50, 100);
  await gesture([[10, 700]], [[350, 600]]);
  expectZoom(2, 180, 0);

  await press('Zoom out');
  expectZoom(1, 0, 0);
  await gesture(
    [
      [175, 370],
      [185, 370],
    ],
    [
      [0, 370],
      [360, 370],
    ],
  );
  expectZoom(5, 0, 0);
});
