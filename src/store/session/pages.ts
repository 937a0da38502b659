import type { InfiniteData } from '@tanstack/react-query';

import { limits, type Page } from '#contract';

export type Pages<Item> = InfiniteData<Page<Item>>;

/**
 * A list is fetched again one page after another, so fewer and longer pages make that quicker.
 * The first stays short, because it is the one that is kept on the phone.
 */
export function joinLaterPages<Item>({ pages, pageParams }: Pages<Item>): Pages<Item> {
  const joined = pages.slice(0, 2);
  for (const { items, nextCursor } of pages.slice(2)) {
    const before = joined[joined.length - 1]?.items ?? [];
    if (before.length + items.length > limits.pageSize) joined.push({ items, nextCursor });
    else joined[joined.length - 1] = { items: [...before, ...items], nextCursor };
  }
  return { pages: joined, pageParams: pageParams.slice(0, joined.length) };
}

/** How many rows to ask for in place of a joined page. Other pages take the server's default. */
export function joinedLength(held: Pages<unknown> | undefined, index: number): number | undefined {
  const lengthOf = (at: number): number => held?.pages[at]?.items.length ?? 0;
  return lengthOf(index) > lengthOf(0) ? lengthOf(index) : undefined;
}
