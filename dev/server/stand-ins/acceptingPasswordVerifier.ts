import {
  createArgon2PasswordVerifier,
  type PasswordVerifier,
} from '../../../apps/server/src/adapters/identity/passwordVerifier';

/** Accepts any password. It stores real hashes, so its accounts also work without the stand-in. */
export function createAcceptingPasswordVerifier(): PasswordVerifier {
  return { ...createArgon2PasswordVerifier(), verifyPassword: async () => true };
}
