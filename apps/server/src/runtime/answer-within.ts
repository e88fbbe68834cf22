import type { Context } from '../context';

export async function answerWithin<T>(ctx: Context, waitMs: number, call: Promise<T>): Promise<T> {
  let cancel = (): void => undefined;
  const timeout = new Promise<never>((_, reject) => {
    cancel = ctx.clock.deadline(waitMs, () => reject(new Error(`The answer took more than ${waitMs} ms.`)));
  });
  try {
    return await Promise.race([call, timeout]);
  } finally {
    cancel();
  }
}
