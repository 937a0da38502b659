import { useContext, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { OfflineContext } from './offline';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  /** Left out where the caller shows the data itself, and this only the wait or the failure. */
  children?: (data: Data) => ReactNode;
  skeleton?: ReactNode;
}

/** Data wins over an error, so what was saved stays in view when a refresh fails. */
export function QueryState<Data>({
  query,
  children,
  skeleton = <Skeleton />,
}: Props<Data>): ReactNode {
  const offline = useContext(OfflineContext);
  if (query.data !== undefined) return children?.(query.data);
  // Offline, a request waits instead of failing, and a skeleton would never end.
  const error = query.error ?? (offline ? { code: 'NETWORK' } : undefined);
  return error ? <ErrorState error={error} onRetry={query.refetch} /> : skeleton;
}
