/** Resolves after every promise callback that is ready has run. It needs real timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
