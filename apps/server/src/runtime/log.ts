import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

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
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      redact: SECRET_KEYS.flatMap((key) => [key, `*.${key}`]),
      serializers: { err: describeError },
    },
    destination,
  );
}
