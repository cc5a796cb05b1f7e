import { emailSchema } from '@salpim/contract/user';
import { Command, InvalidArgumentError } from 'commander';
import { systemClock } from '../../common/clock';
import { withDatabase } from '../../common/command';
import { appointOperator } from './people.service';

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an e-mail address.');
  return result.data;
}

export const operatorCommand = new Command('operator')
  .description('make an e-mail address an operator, creating its account if needed')
  .argument('<email>', 'the address that the operator signs in with', parseEmail)
  .action(async (email: string) => {
    await withDatabase((db) => appointOperator(db, email, systemClock.now()));
    console.log(`${email} is an operator and can sign in at /console/.`);
  });
