import { Command } from 'commander';
import { exitWithError } from './common/describe-error';
import { importCommand } from './modules/imports/imports.command';
import { operatorCommand } from './modules/people/people.command';

await new Command('salpim')
  .addCommand(importCommand)
  .addCommand(operatorCommand)
  .parseAsync()
  .catch(exitWithError);
