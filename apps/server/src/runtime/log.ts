import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { maskText } from './mask-text';

export type { Logger };

const SECRET_KEYS = [
  'authorization',
  'cookie',
  'email',
  'emergencyContact',
  'password',
  'phone',
  'pin',
  'token',
];

/** Database errors carry the failing row in their other fields, so only these are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: maskText(String(error)) };
  return {
    type: error.name,
    message: maskText(error.message),
    code: 'code' in error ? error.code : undefined,
    // The frames alone: a stack begins with the message.
    stack: error.stack?.match(/^ +at .*/gm)?.join('\n'),
  };
}

// A log on a full disk loses lines until there is room. Pino's own stream would end the process instead.
process.stdout.on('error', () => undefined);

/** Log an error as `err`, and other words from outside as `reason`: both are masked. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      redact: SECRET_KEYS.flatMap((key) => [key, `*.${key}`]),
      serializers: { err: describeError, reason: (text: unknown) => maskText(String(text)) },
    },
    destination ?? process.stdout,
  );
}
