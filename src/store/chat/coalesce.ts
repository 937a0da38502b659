/**
 * Runs a task one at a time. Calls made during a run share the single run that follows it, so each
 * caller's promise is for a run that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  function run(): Promise<void> {
    waiting = null;
    return task();
  }

  return () => {
    waiting ??= running = running.then(run, run);
    return waiting;
  };
}
