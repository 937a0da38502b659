import { readdirSync, readFileSync } from 'node:fs';

import type { MessageTree } from './defineMessages';
import { i18n, messagesIn } from './setup';

function flatten(tree: MessageTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(messagesIn('en')));
const indonesian = new Map(flatten(messagesIn('id')));

function placeholders(texts: Map<string, string>) {
  return Object.fromEntries(
    [...texts].map(([key, text]) => {
      const names = new Set(text.match(/{{.*?}}/g));
      // English may say "a day" for one.
      if (key.endsWith('_one')) names.delete('{{count}}');
      return [key, names];
    }),
  );
}

test('both languages have the same texts, with the same placeholders', () => {
  expect(placeholders(indonesian)).toEqual(placeholders(english));
});

test('no text is blank', () => {
  expect([...english, ...indonesian].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every plural has both forms', () => {
  const stems = (suffix: string) =>
    new Set(
      [...english.keys()]
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length)),
    );
  expect(stems('_one')).toEqual(stems('_other'));
});

test('every text is asked for somewhere in the app', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|messages|^store/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  // A key is written whole, or as a template such as `booking.status.${status}`.
  const written = source.match(/(?<=['`])\w+\.([\w.]|\${[^}|]+})+(?=['`])/g) ?? [];
  const patterns = written.map((key) => key.replace(/\${.+?}/g, '[^.]+'));
  const asked = new RegExp(`^(${patterns.join('|')})(_one|_other)?$`);

  expect([...english.keys()].filter((key) => !asked.test(key))).toEqual([]);
});

test('plurals work on a phone without Intl.PluralRules', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  const days = (lng: string) => [0, 1, 2].map((count) => i18n.t('common.days', { count, lng }));

  expect(days('en')).toEqual(['0 days', '1 day', '2 days']);
  expect(days('id')).toEqual(['0 hari', '1 hari', '2 hari']);
  expect(pluralRules).toHaveBeenCalled();
  pluralRules.mockRestore();
});
