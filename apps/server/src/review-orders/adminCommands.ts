import {
  idSchema,
  type ReviewOrderStatus,
  reviewOrderStatusSchema,
  textSchema,
} from '@quotepin/contracts';
import { type Command, Option } from 'commander';

import type { RunAdminAction } from '../admin/adminContext';
import { createArgumentParser } from '../admin/createArgumentParser';
import { printTable } from '../admin/output';
import type { ReviewOrderRow } from '../db/tables/reviewOrders';
import { deliverOrder } from './deliverOrder';
import { listOrders, listPayments } from './listings';
import { setOrderStatus } from './orderRows';
import { recordPayment, recordRefund } from './payments';
import { exportOrder, readCorrectedDraft } from './reviewerFiles';

const MAX_PAYMENT_REF_LENGTH = 120;
const paymentRefSchema = textSchema.trim().min(1).max(MAX_PAYMENT_REF_LENGTH);

function printOrderStatus({ id, status }: ReviewOrderRow): void {
  console.log(`Order ${id} has status ${status}`);
}

function addOrderCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<order-id>', 'the id that list-orders shows', createArgumentParser(idSchema));
}

export function registerOrderCommands(program: Command, runAction: RunAdminAction): void {
  program
    .command('list-orders')
    .description('list the human-review orders, oldest first')
    .addOption(
      new Option('--status <status>', 'list only this status').choices(
        reviewOrderStatusSchema.options
      )
    )
    .action(({ status }: { status?: ReviewOrderStatus }) =>
      runAction(async ({ database }) => printTable(await listOrders(database, status), 'No orders'))
    );

  addOrderCommand(program, 'export-order')
    .description("write a paid order's audio and draft for the reviewer")
    .argument('<output-directory>', 'created if it is missing')
    .action((orderId: string, outputDirectory: string) =>
      runAction(async context => {
        for (const path of await exportOrder(context, orderId, outputDirectory))
          console.log(`Wrote ${path}`);
      })
    );

  addOrderCommand(program, 'deliver-order')
    .description("make the corrected draft the file's transcript")
    .argument('<path>', 'a .vtt or .srt file')
    .action((orderId: string, path: string) =>
      runAction(async ({ database }) => {
        const subtitles = await readCorrectedDraft(orderId, path);
        printOrderStatus(await deliverOrder(database, orderId, subtitles));
      })
    );

  addOrderCommand(program, 'fail-order')
    .description('close an order that cannot be completed')
    .action((orderId: string) =>
      runAction(async ({ database }) =>
        printOrderStatus(await setOrderStatus(database, orderId, 'failed'))
      )
    );
}

export function registerPaymentCommands(program: Command, runAction: RunAdminAction): void {
  program
    .command('list-payments')
    .description('list the payments for orders, those of purged files included')
    .action(() =>
      runAction(async ({ database }) => printTable(await listPayments(database), 'No payments'))
    );

  addOrderCommand(program, 'record-payment')
    .description('mark a quoted order as paid')
    .argument(
      '<payment-ref>',
      'your reference, which the user sees',
      createArgumentParser(paymentRefSchema)
    )
    .action((orderId: string, paymentRef: string) =>
      runAction(async ({ database }) =>
        printOrderStatus(await recordPayment(database, orderId, paymentRef))
      )
    );

  addOrderCommand(program, 'refund-order')
    .description("record that you returned an order's payment")
    .action((orderId: string) =>
      runAction(async ({ database }) => {
        await recordRefund(database, orderId);
        console.log(`Recorded the refund of order ${orderId}`);
      })
    );
}
