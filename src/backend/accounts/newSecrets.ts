import {RECOVERY_CODE_LENGTH} from '../../shared/contracts/inputs';
import {hashSecret, newReadableCode} from '../secrets';
import {lockErasureKey} from './erasureKeys';
import {hashPassword} from './passwords';
import type {erasureKeys} from './tables';

export interface NewSecrets {
  /** As it is shown. */
  recoveryCode: string;
  hashes: {passwordHash: string; recoveryCodeHash: string};
  lockedKey: typeof erasureKeys.$inferSelect;
}

/** A new recovery code, and all that is stored for it, this password and this deletion key. */
export async function newSecrets(
  password: string,
  erasureKey: string,
): Promise<NewSecrets> {
  const code = newReadableCode(RECOVERY_CODE_LENGTH);
  return {
    recoveryCode: code.replace(/(.{4})(?=.)/g, '$1-'),
    hashes: {
      passwordHash: await hashPassword(password),
      recoveryCodeHash: hashSecret(code),
    },
    lockedKey: await lockErasureKey(erasureKey, {password, recoveryCode: code}),
  };
}
