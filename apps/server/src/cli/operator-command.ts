import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { z } from 'zod';
import { databasePlace, loadConfig, originOf } from '../config/config';
import { SetupError } from '../config/setup-error';
import { connect } from '../database/connect';
import { createAccount } from '../features/accounts/create-account';
import { setBlockedAt } from '../features/accounts/users';
import { logAction } from '../features/action-log/log-action';
import {
  endAllSignIns,
  ensureSubject,
  normaliseEmail,
  issueResetLink,
  PASSWORD_LENGTH,
  replacePassword,
} from '../features/sign-in/credentials';
import { Clock, systemTime } from '../runtime/clock';
import { createLogger } from '../runtime/log';
import { systemRandom } from '../runtime/random';
import { dataOption } from './data-option';

async function readPassword(): Promise<string> {
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  const { min, max } = PASSWORD_LENGTH;
  if (password.length >= min && password.length <= max) return password;
  throw new SetupError(`A password has ${min} to ${max} characters.`);
}

async function addOperator(
  typed: string,
  options: { data?: string; passwordStdin?: boolean },
): Promise<void> {
  const email = normaliseEmail(typed);
  if (!z.email().safeParse(email).success) throw new SetupError(`"${typed}" is not an email address.`);
  const config = loadConfig({ dataDir: options.data }, process.env);
  const password = options.passwordStdin ? await readPassword() : null;
  const db = await connect(config, createLogger('silent'));
  try {
    // Anyone may have signed up with this address, so what they hold must not become an operator's.
    const subject = await ensureSubject(db, email);
    await replacePassword(db, subject, password);
    await endAllSignIns(db, subject);
    const stores = { db, clock: new Clock(systemTime, console.error), random: systemRandom };
    const { id } = await createAccount(stores, { email, operator: true });
    await setBlockedAt(db, id, null);
    await logAction(stores, db, { operatorId: id, action: 'operator.added', targetId: id });
    console.log(`${email} is an operator of the service ${databasePlace(config)}.`);
    if (password !== null) return;
    const link = await issueResetLink(db, originOf(config, config.port), subject);
    console.log(`Choose a password within an hour, with the server running:\n${link}`);
    if (!config.publicUrl) console.log('If you serve on another port, put that one in the link.');
  } finally {
    await db.destroy();
  }
}

export function operatorCommand(): Command {
  const operator = new Command('operator').description('manage operators');
  operator
    .command('add')
    .description('make an operator, or let one back in, and print a link that sets their password')
    .argument('<email>')
    .addOption(dataOption())
    .option('--password-stdin', 'read the password from standard input instead')
    .action(addOperator);
  return operator;
}
