import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Screen, TextField, ToastProvider } from '../ui';

const field = <TextField label="Note" value="" onChangeText={jest.fn()} />;

test.each([
  ['screen', <Screen>{field}</Screen>],
  [
    'dialog',
    <Dialog visible title="Long" onDismiss={jest.fn()}>
      {field}
    </Dialog>,
  ],
])('a long %s makes room for the keyboard once, and follows its field', async (_, view) => {
  const { scrollTo, getInnerViewRef } = jest.mocked(ScrollView.prototype);
  scrollTo.mockClear();
  getInnerViewRef.mockReturnValue({});
  await render(view);
  const makingRoom = screen.container.queryAll(({ props }) => props.testID === 'keyboard-room');
  expect(makingRoom).toHaveLength(1);

  const [scroller] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  const resize = (height: number) =>
    fireEvent(scroller!, 'layout', { nativeEvent: { layout: { height } } });
  const scrolls = () => scrollTo.mock.calls.map(([{ y }]: [{ y: number }]) => y).filter(Boolean);
  let height = 48;
  const target = {
    measureLayout: (_: object, tell: (...box: number[]) => void) => tell(0, 400, 300, height),
  };

  await resize(600);
  await fireEvent(scroller!, 'focus', { target });
  expect(scrolls()).toEqual([]);
  await resize(300);
  expect(scrolls()).toEqual([204]);

  // She scrolls away, and only the field's own growth brings her back.
  await fireEvent.scroll(scroller!, { nativeEvent: { contentOffset: { y: 10 } } });
  await fireEvent(scroller!, 'contentSizeChange', 300, 900);
  height += 20;
  await fireEvent(scroller!, 'contentSizeChange', 300, 920);
  expect(scrolls()).toEqual([204, 224]);

  await fireEvent(scroller!, 'blur', { target });
  await resize(200);
  expect(scrolls()).toHaveLength(2);
});

test('a toast stands above the keyboard and the action that rides on it', async () => {
  const open = { isVisible: true, height: 336 };
  jest.mocked(useKeyboardState).mockImplementationOnce((select) => select!(open as never));
  await render(<ToastProvider />);
  const [stage] = screen.container.queryAll(({ props }) => props.role === 'status');
  expect(stage).toHaveStyle({ bottom: 336 + 96 });
});
