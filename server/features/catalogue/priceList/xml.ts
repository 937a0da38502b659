// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- for each project that imports this file
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';

export type Attributes = Partial<Record<string, string>>;

export interface XmlVisitor {
  open?(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void | 'stop';
}

/** Walks a document without building it. Names lose their prefixes, which each writer chooses. */
export function walkXml(xml: string, visitor: XmlVisitor): void {
  const parser = new Parser();
  parser
    .on('openTag', (tag, readAttributes, decode) => {
      const attributes: Attributes = {};
      for (const [name, value] of Object.entries(readAttributes())) {
        attributes[localName(name)] = decode(value);
      }
      visitor.open?.(localName(tag), attributes);
    })
    .on('text', (text, decode) => visitor.text?.(decode(text)))
    .on('cdata', (text) => visitor.text?.(text))
    .on('closeTag', (tag) => {
      if (visitor.close?.(localName(tag)) === 'stop') parser.stop();
    })
    .parse(xml);
}

/** The attributes of each `tag` inside `parent`. */
export function elementsOf(xml: string, parent: string, tag: string): Attributes[] {
  const found: Attributes[] = [];
  let isInside = false;
  walkXml(xml, {
    open(name, attributes) {
      if (name === parent) isInside = true;
      else if (isInside && name === tag) found.push(attributes);
    },
    close: (name) => (name === parent ? 'stop' : undefined),
  });
  return found;
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
