import { expect, it } from 'vitest';

import { limits } from './limits';
import { messageProblem } from './messageProblem';

it.each(['a', '🧱'])('counts %s as one character', (character) => {
  const text = character.repeat(limits.messageLength);
  expect(messageProblem({ text })).toBeNull();
  expect(messageProblem({ text: text + character })).toBe('MESSAGE_TOO_LONG');
});
