/** Finishes work in progress on the first Ctrl-C or SIGTERM. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
}
