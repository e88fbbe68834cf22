import type { Clock } from './clock';

export async function withTimeout<T>(clock: Clock, waitMs: number, call: Promise<T>): Promise<T> {
  let cancel = (): void => undefined;
  const timeout = new Promise<never>((_, reject) => {
    cancel = clock.deadline(waitMs, () => reject(new Error(`The answer took more than ${waitMs} ms.`)));
  });
  try {
    return await Promise.race([call, timeout]);
  } finally {
    cancel();
  }
}
