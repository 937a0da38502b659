/** What a user does and sees. Each step waits until it is possible. */
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { isInTransition } from '../../../src/utils/device/transitions';

type Name = string | RegExp;
export type Element = ReturnType<typeof screen.getByText>;

export function topDialog(): Element | undefined {
  return screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
}

/** An open dialog covers everything else. */
const inReach = () => within(topDialog() ?? screen.container);

/** Used in place of `getBy`, which would print the whole app at every failed try of a wait. */
function theOne(found: Element[], what: string): Element {
  if (found.length !== 1) throw new Error(`Found ${found.length} of ${what}`);
  return found[0]!;
}

function withScreenText(error: Error): Error {
  const texts = screen.queryAllByText(/\w/).map(({ children }) => children.join(''));
  const onScreen = `\n\nOn screen: ${texts.join(' | ')}`;
  error.stack = error.stack?.replace(/\n\s+at /, (firstFrame) => onScreen + firstFrame);
  return error;
}

/** Between two dialogs the screen behind them shows, and is not yet what the user acts on. */
export function until<Result>(check: () => Result): Promise<Result> {
  const checkWhenStill = (): Result => {
    if (isInTransition()) throw new Error('A dialog is still arriving or leaving');
    return check();
  };
  return waitFor(checkWhenStill, { onTimeout: withScreenText });
}

export function button(name: Name, role = 'button'): Element {
  return theOne(inReach().queryAllByRole(role, { name }), `${role} ${name}`);
}

export function field(label: string): Element {
  const labelled = inReach().queryAllByLabelText(label);
  const inputs = labelled.filter((element) => element.type === 'TextInput');
  return theOne(inputs, `text field ${label}`);
}

const isEnabled = ({ props }: Element): boolean => !props.accessibilityState?.disabled;

/** The screen can change as a wait resumes, and an event on what has left it would be lost. */
async function reach(find: () => Element, act: (element: Element) => Promise<unknown>) {
  const target = await until(() => theOne([find()].filter(isEnabled), 'it enabled'));
  const isThere = screen.container.queryAll((element) => element === target).length > 0;
  await (isThere && isEnabled(target) ? act(target) : reach(find, act));
}

export function press(name: Name, role = 'button'): Promise<void> {
  return reach(() => button(name, role), fireEvent.press);
}

export const openTab = (name: string): Promise<void> => press(name, 'tab');

export function type(label: string, text: string): Promise<void> {
  return reach(
    () => field(label),
    (input) => fireEvent.changeText(input, text),
  );
}

export async function see(text: Name): Promise<void> {
  await until(() => theOne(screen.queryAllByText(text).slice(0, 1), `text ${text}`));
}

/** Waits for something to go. Only ask once the screen that would show it is there. */
export async function seeNo(text: Name): Promise<void> {
  await until(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function seeIn(testID: string, text: Name): Promise<void> {
  await until(() => {
    const part = theOne(screen.queryAllByTestId(testID), testID);
    expect(part).toHaveTextContent(text, { exact: false });
  });
}

export async function seeLabel(label: string): Promise<void> {
  await until(() => theOne(screen.queryAllByLabelText(label), `label ${label}`));
}
