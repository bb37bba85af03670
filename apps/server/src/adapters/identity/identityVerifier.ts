// SCAFFOLD
import type { IdentitySettings } from './settings';

export type IdentityVerifier = object;

export function createIdentityVerifier(settings: IdentitySettings): IdentityVerifier {
  return {};
}
