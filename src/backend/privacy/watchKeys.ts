// A phone that holds the unsent writes of someone who signed out must learn of their deletion,
// and must not be able to cause it. So it trades their deletion key for a watch key, which can
// only ask. That is the account's id under a signature, since the id alone is no secret.
import {createHmac} from 'node:crypto';
import {userIdOf} from '../accounts/erasureKeys';
import {stretchPassword} from '../accounts/passwords';
import type {Context} from '../context';
import {isSameSecret, newToken} from '../secrets';

const SEPARATOR = '~';

const signingKeys = new Map<string | null, Promise<Buffer>>();

/** From the operator's token, which all servers share. Stretched, as a person may have chosen it. */
function signingKey({settings: {operatorToken}}: Context): Promise<Buffer> {
  const key =
    signingKeys.get(operatorToken) ??
    stretchPassword(operatorToken ?? newToken(), 'watch keys');
  signingKeys.set(operatorToken, key);
  return key;
}

export async function watchKeyOf(
  context: Context,
  userId: string,
): Promise<string> {
  const signature = createHmac('sha256', await signingKey(context))
    .update(userId)
    .digest('base64url');
  return userId + SEPARATOR + signature;
}

/** The account that a deletion key or a watch key names, or null if its signature is wrong. */
export async function watchedUserId(
  context: Context,
  key: string,
): Promise<string | null> {
  const [userId = '', signature] = key.split(SEPARATOR);
  if (signature === undefined) return userIdOf(key);
  return isSameSecret(key, await watchKeyOf(context, userId)) ? userId : null;
}
