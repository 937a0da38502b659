import type { PropsWithChildren, ReactNode } from 'react';

/** Android and browsers show any number of dialogs, whenever they are asked. */
export function DialogTurn({ children }: PropsWithChildren): ReactNode {
  return children;
}
