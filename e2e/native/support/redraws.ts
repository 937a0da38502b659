import { screen } from '@testing-library/react-native';

/** Hidden ones too, since a screen further back in the stack costs as much to draw. */
const texts = () => screen.container.queryAll(({ type }) => type === 'Text');

/**
 * The words that React drew again during an action, changed or not. Each time a component renders,
 * its texts get a new props object.
 */
export async function redrawnTexts(action: () => Promise<void>): Promise<string[]> {
  const before = new Set(texts().map(({ props }) => props));
  await action();
  return texts()
    .filter(({ props }) => !before.has(props))
    .map(({ children }) => children.join(''))
    .filter((words) => /\w/.test(words));
}
