/**
 * Resolves at the first SIGINT or SIGTERM. The listeners remain, because npm forwards a signal
 * that the process group has already received, and the duplicate must not abort the shutdown.
 */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
