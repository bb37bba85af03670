import { hash, verify } from '@node-rs/argon2';

export interface PasswordVerifier {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

/** Uses argon2id, the library's default. NFKC makes a password match across keyboards. */
export function createArgon2PasswordVerifier(): PasswordVerifier {
  return {
    hashPassword: password => hash(password.normalize('NFKC')),
    verifyPassword: (passwordHash, password) => verify(passwordHash, password.normalize('NFKC')),
  };
}
