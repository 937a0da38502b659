import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

/** What a record says, as the user reads it: each text under its label. */
export type Facts = Record<string, string | null | undefined>;

export interface Change {
  label: string;
  before: Facts[string];
  after: Facts[string];
}

/** What has changed under an open form. A `FormDialog` shows it, and saves nothing until it is accepted. */
export interface Review {
  changes: Change[];
  accept: () => void;
}

export function changesBetween(before: Facts, after: Facts): Change[] {
  return Object.keys({ ...before, ...after })
    .map((label) => ({ label, before: before[label], after: after[label] }))
    .filter((change) => (change.before ?? '') !== (change.after ?? ''));
}

/**
 * Compares a live record with how it was when the form opened, or was last reviewed. Pass nothing
 * while a name in the facts is still loading, or its arrival would count as a change.
 */
export function useReview(facts: Facts | undefined): Review {
  const [seen, setSeen] = useState(facts);
  if (facts && !seen) setSeen(facts);
  const changes = seen && facts ? changesBetween(seen, facts) : [];
  return { changes, accept: () => setSeen(facts) };
}

export interface RecordForm<Typed extends FieldValues, Output> extends UseFormReturn<
  Typed,
  unknown,
  Output
> {
  /** Whether the user has changed any field. */
  isEdited: boolean;
  /** Keeps the fields that the user changed, so that saving undoes nobody else's. */
  editedIn: (output: Output) => Partial<Output>;
}

/**
 * A form on a record that someone else may change while it is open. Pass `values` from the live
 * record on every render: untouched fields follow it, and typed ones stay.
 */
export function useRecordForm<Typed extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Typed>,
  values: NoInfer<Typed>,
): RecordForm<Typed, Output> {
  const form = useForm<Typed, unknown, Output>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepIsSubmitted: true },
  });
  // The form tracks this only once it has been read during a render.
  const { dirtyFields } = form.formState;
  return {
    ...form,
    isEdited: Object.keys(dirtyFields).length > 0,
    editedIn: (output) =>
      Object.fromEntries(
        Object.entries(output).filter(([name]) => name in dirtyFields),
      ) as Partial<Output>,
  };
}
