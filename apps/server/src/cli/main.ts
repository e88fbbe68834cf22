#!/usr/bin/env node
import { CityError } from '@ride/city';
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { SetupError } from '../config/setup-error';
import { backupCommand, restoreCommand } from './backup-commands';
import { cityCommand } from './city-commands';
import { demoCommand } from './demo-command';
import { gatewayCommand } from './gateway-command';
import { moveCommand } from './move-command';
import { operatorCommand } from './operator-command';
import { serveCommand } from './serve-command';

const program = new Command('bike-car-ride')
  .description('A ride service for one city')
  .version(version)
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(operatorCommand())
  .addCommand(gatewayCommand())
  .addCommand(backupCommand())
  .addCommand(restoreCommand())
  .addCommand(moveCommand())
  .addCommand(cityCommand());

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a folder that may not be written, says all that there is to say.
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof SetupError || error instanceof CityError || isSystemError)) throw error;
  program.error(`error: ${error.message}`);
}
