/** The first SIGTERM or Ctrl-C drains, and the process then ends. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing = false;
  const drain = (): void => {
    // npm and tsx pass on the signal that the terminal also sends, so a second one means nothing.
    if (closing) return;
    closing = true;
    close().then(
      () => process.exit(0),
      (error: unknown) => {
        console.error(error);
        process.exit(1);
      },
    );
  };
  process.on('SIGTERM', drain).on('SIGINT', drain);
}
