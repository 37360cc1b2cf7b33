// The web pages for people without the app: what is stored, and deleting an account.
// They are plain HTML with no script, built from the same inventory as the app's screens.
import type {FastifyInstance, FastifyReply} from 'fastify';
import * as v from 'valibot';
import {Credentials} from '../../shared/contracts/accounts';
import {Erasure} from '../../shared/contracts/privacy';
import {checkPassword} from '../accounts/signIn';
import type {Context} from '../context';
import {refuse} from '../http/outcomes';
import {spend} from '../limits';
import {eraseByKey} from '../privacy/erasure';
import {about, exportData} from '../privacy/myData';
import {RequestRefused} from '../RequestRefused';
import {validate} from '../validate';
import {confirmationPage, receiptPage, signInPage} from './deletionPages';
import type {Html} from './html';
import {intlFor, type PageIntl} from './language';
import {privacyPage} from './privacyPage';

const NEAR_MISSES = {
  '/privacy/': '/privacy',
  '/delete-account/': '/delete-account',
  '/delete-account/confirm': '/delete-account',
};

const TypedName = v.object({username: v.string()});

function send(
  reply: FastifyReply,
  write: (intl: PageIntl) => Html,
): FastifyReply {
  const {markup} = write(intlFor(reply.request.headers));
  return reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(markup);
}

/** The pages for people without the app. They set no cookie, so no other site can act through them. */
export function mountPages(pages: FastifyInstance, context: Context): void {
  pages.addHook('onRequest', async ({ip}) => {
    await spend(context.limits.guestCallsByAddress, ip);
  });
  pages.setErrorHandler((error, {body}, reply) => {
    const username = v.is(TypedName, body) ? body.username : '';
    const refusal = refuse(reply, error);
    return send(reply, intl => signInPage(intl, username, refusal));
  });

  pages.get('/privacy', (_, reply) =>
    send(reply, intl => privacyPage(intl, about(context))),
  );
  pages.get('/delete-account', (_, reply) => send(reply, signInPage));
  for (const [typed, meant] of Object.entries(NEAR_MISSES))
    pages.get(typed, (_, reply) => reply.redirect(meant));

  pages.post('/delete-account', async ({body, ip}, reply) => {
    const typed = v.safeParse(Credentials, body);
    if (!typed.success) throw new RequestRefused('wrong_credentials');
    const {user, erasureKey} = await checkPassword(context, typed.output, ip);
    const myData = await exportData(context, user.id);
    return send(reply, intl =>
      confirmationPage(intl, user, myData, erasureKey),
    );
  });

  pages.post('/delete-account/confirm', async ({body}, reply) => {
    const {erasureKey} = validate(Erasure, body);
    const receipt = await eraseByKey(context, erasureKey);
    return send(reply, intl => receiptPage(intl, receipt));
  });
}
