export interface MessageTree {
  [key: string]: string | MessageTree;
}

type SameKeys<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]>;
};

/**
 * One area's texts. The English sets the keys, and the Indonesian must have exactly the same.
 * Plurals take `_one` and `_other` in both: where Hermes lacks `Intl.PluralRules`, i18next picks
 * between those two in every language.
 */
export function defineMessages<const English extends MessageTree>(messages: {
  en: English;
  id: NoInfer<SameKeys<English>>;
}): { en: English; id: MessageTree } {
  return messages;
}
