import { program } from 'commander';

import { type RunAdminAction, runWithAdminContext } from './admin/adminContext';
import { formatLine } from './admin/output';
import { registerBillingCommands } from './billing/adminCommands';
import { getErrorMessage } from './getErrorMessage';
import { registerOrganizationCommands } from './organizations/adminCommands';
import { registerOrderCommands, registerPaymentCommands } from './review-orders/adminCommands';

// A command inherits these settings when it is registered.
program
  .name('npm run admin --')
  .allowExcessArguments(false)
  .configureOutput({ outputError: message => console.error(formatLine(message)) });

const runAction: RunAdminAction = action => runWithAdminContext(process.env, action);
registerBillingCommands(program, runAction);
registerOrderCommands(program, runAction);
registerPaymentCommands(program, runAction);
registerOrganizationCommands(program, runAction);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${getErrorMessage(error)}`);
}
