import { isRefusal, Refusal } from '@ride/contract';
import { errorCode } from '../runtime/error-code';
import type { HttpDeps } from './deps';

// The disk is full or failing, or the database is out of reach, shutting down or out of resources.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|E(CONN|PIPE|TIMEDOUT|NOSPC|HOSTUNREACH|NOTFOUND)|(08|53|57P))/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;
const REDIS_OUTAGE_MESSAGE = /^(Stream isn't writeable|Reached the max retries|Command timed out)/;

function classify(error: unknown): Refusal {
  if (isRefusal(error)) return error;
  if (!(error instanceof Error)) return new Refusal('server_error');
  // Fastify and its plugins mark what is the request's fault: broken JSON, a wrong media type, its size.
  const status = 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 403 || status === 404) return new Refusal('not_found');
  if (status < 500) return Refusal.ofIssues([{ path: [], message: error.message }]);
  const isOutage =
    OUTAGE_CODE.test(errorCode(error)) ||
    [OUTAGE_MESSAGE, REDIS_OUTAGE_MESSAGE].some((known) => known.test(error.message));
  return new Refusal(isOutage ? 'unavailable' : 'server_error');
}

/** What to tell the client. Anything unexpected goes to the log, and none of it to the client. */
export function toRefusal(ctx: HttpDeps, error: unknown, during: string): Refusal {
  const refusal = classify(error);
  ctx.metrics.refusals.inc({ code: refusal.code });
  if (refusal.status >= 500 && refusal !== error) {
    ctx.metrics.failures.inc();
    ctx.log.error({ err: error, during }, 'A request failed');
  }
  return refusal;
}
