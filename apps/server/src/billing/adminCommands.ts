import { emailSchema, type Plan, planSchema } from '@quotepin/contracts';
import { Argument, type Command } from 'commander';
import { eq, isNotNull, isNull } from 'drizzle-orm';

import { listProfilesByEmail } from '../account/profileRows';
import type { AdminContext, RunAdminAction } from '../admin/adminContext';
import { createArgumentParser } from '../admin/createArgumentParser';
import { printTable } from '../admin/output';
import { planRequests } from '../db/tables/planRequests';
import { profiles } from '../db/tables/profiles';
import { ApiError } from '../http/apiError';
import { setPlan } from './plans';

async function printPlanRequests({ database }: AdminContext): Promise<void> {
  const rows = await database
    .select({
      email: profiles.email,
      isEmailVerified: isNotNull(profiles.emailVerifiedAt),
      plan: planRequests.plan,
      createdAt: planRequests.createdAt,
    })
    .from(planRequests)
    .innerJoin(profiles, eq(profiles.id, planRequests.ownerId))
    .where(isNull(profiles.deletedAt))
    .orderBy(planRequests.createdAt);
  printTable(rows, 'No plan requests');
}

export function registerBillingCommands(program: Command, runAction: RunAdminAction): void {
  program
    .command('list-plan-requests')
    .description('list the purchases that wait for set-plan, oldest first')
    .action(() => runAction(printPlanRequests));

  program
    .command('set-plan')
    .description("set an account's plan and close its request")
    .argument('<email>', "the account's email", createArgumentParser(emailSchema))
    .addArgument(new Argument('<plan>', 'the new plan').choices(planSchema.options))
    .action((email: string, plan: Plan) =>
      runAction(async context => {
        const [profile] = await listProfilesByEmail(context.database, email);
        if (!profile) throw new ApiError('not_found', `No account has the email ${email}`);
        await setPlan(context, profile.id, plan);
        console.log(`${email} has the plan ${plan}`);
      })
    );
}
