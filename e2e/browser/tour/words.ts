import type { Language } from '#contract';

import type { MessageTree } from '../../../src/utils/i18n/defineMessages';
import * as areas from '../../../src/utils/i18n/messages';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<{ [Area in keyof typeof areas]: (typeof areas)[Area]['en'] }>;

function flatten(tree: MessageTree, prefix: string): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flatten(value, `${prefix}.${key}`),
  );
}

export function messagesIn(language: Language): Map<string, string> {
  return new Map(Object.entries(areas).flatMap(([name, area]) => flatten(area[language], name)));
}

/** A regular expression's source for a message, whatever fills its placeholders. */
export function patternOf(text: string): string {
  const literals = text.split(/{{.*?}}/).map((part) => part.replace(/[^\w\s]/g, '\\$&'));
  return literals.join('.+');
}

/** A key that was shown in place of its text, or a placeholder that nothing filled. */
export const rawMessage = new RegExp(`\\b(${Object.keys(areas).join('|')})\\.\\w+|{{|undefined`);
