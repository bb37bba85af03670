import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH } from '@quotepin/contracts';
import { and, eq, gt, sql } from 'drizzle-orm';

import { requireEmail } from '../account/profileRows';
import type { Mailer } from '../adapters/mail/mailer';
import { NOW } from '../db/columns';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { type EmailCodePurpose, emailCodes } from '../db/tables/credentials';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashToken } from '../http/session';

const CODE_LIFETIME_MINUTES = 15;

const MAIL_SUBJECTS: Record<EmailCodePurpose, string> = {
  email_verification: 'Verify your email for Quotepin',
  password_reset: 'Reset your Quotepin password',
};

function formatMailText(code: string): string {
  return [
    `Your code is ${code}`,
    `Enter it in the Quotepin app within ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
    'If you did not ask for a code, you can ignore this message.',
  ].join('\n\n');
}

export function requireMailer(mailer: Mailer): void {
  if (!mailer.isConfigured)
    throw new ApiError('method_not_configured', 'SMTP_URL or MAIL_FROM is not set');
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong, used or expired');
}

export async function sendEmailCode(
  { database, logger, mailer }: Dependencies,
  profile: ProfileRow,
  purpose: EmailCodePurpose
): Promise<void> {
  const email = requireEmail(profile);
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const columns = {
    codeHash: hashToken(code),
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await database
    .insert(emailCodes)
    .values({ ...columns, ownerId: profile.id, purpose })
    .onConflictDoUpdate({ target: [emailCodes.ownerId, emailCodes.purpose], set: columns });
  try {
    await mailer.sendMail({
      to: email,
      subject: MAIL_SUBJECTS[purpose],
      text: formatMailText(code),
    });
  } catch (error) {
    logger.error({ error }, 'Mail delivery failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Deletes the owner's code, so that it works once. Throws `invalid_code` unless it is `code`. */
export async function redeemEmailCode(
  { database, owner }: OwnerTransaction,
  purpose: EmailCodePurpose,
  code: string
): Promise<void> {
  const deletedRows = await database
    .delete(emailCodes)
    .where(
      and(
        eq(emailCodes.ownerId, owner.id),
        eq(emailCodes.purpose, purpose),
        eq(emailCodes.codeHash, hashToken(code)),
        gt(emailCodes.expiresAt, NOW)
      )
    )
    .returning();
  if (deletedRows.length === 0) throw createInvalidCodeError();
}
