import type * as z from 'zod';

type Holder = Record<PropertyKey, unknown>;

function isHolder(value: unknown): value is Holder {
  return typeof value === 'object' && value !== null;
}

/**
 * As much of `stored` as the schema accepts. A bad field becomes null or, failing that, is left
 * out, and an item that cannot do without it is dropped. A top-level field falls back to `blank`'s.
 */
export function salvage<Value>(schema: z.ZodType<Value>, stored: unknown, blank: Value): Value {
  const root: Holder = { value: stored };
  const hasFields = isHolder(blank) && !Array.isArray(blank);

  while (isHolder(root.value) || !isHolder(blank)) {
    const parsed = schema.safeParse(
      hasFields ? { ...blank, ...(root.value as Holder) } : root.value,
    );
    if (parsed.success) return parsed.data;
    const path = parsed.error.issues[0]?.path ?? [];
    if (!isHolder(root.value) || !discard(root.value, path)) break;
  }
  return blank;
}

/** Gives up the deepest part along the path. False when there is nothing there to give up. */
function discard(holder: Holder, [key, ...deeper]: readonly PropertyKey[]): boolean {
  if (key === undefined || !(key in holder)) return false;
  const part = holder[key];
  if (isHolder(part) && discard(part, deeper)) return true;

  if (Array.isArray(holder)) holder.splice(Number(key), 1);
  else if (part === null) delete holder[key];
  else holder[key] = null;
  return true;
}
