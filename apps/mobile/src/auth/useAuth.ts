import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { AuthController } from './authController';

export const AuthContext = createContext<AuthController | null>(null);

export function useAuth(): AuthController {
  const auth = useContext(AuthContext);
  invariant(auth, 'useAuth requires an AuthContext');
  return auth;
}
