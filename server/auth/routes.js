import { codeCheck, codeRequest } from '#domain/schemas/auth.js';
import { transact } from '../platform/work.js';
import { redeemCode, sendCode } from './codes.js';
import { printedMethods, signInMethods } from './senders.js';
import { endSessions, signIn } from './sessions.js';

export default async function authRoutes(app) {
  const config = { access: 'public' };

  app.get('/config', { config }, async () => ({
    signInMethods: signInMethods(app),
    printedMethods: printedMethods(app),
    cards: Boolean(app.adapters.provider),
    testPayments: Boolean(app.adapters.provider?.test),
    googleMapsApiKey: app.settings.googleMapsApiKey ?? null,
    publicUrl: app.publicUrl(),
    demo: app.settings.demo ?? null,
  }));

  app.post('/auth/code', { config, schema: { body: codeRequest } }, async ({ body, ip, t }) => {
    await sendCode(app, { contact: body.contact, ip, t });
    return { ok: true };
  });

  app.post('/auth/verify', { config, schema: { body: codeCheck } }, async ({ body, t }) => {
    await redeemCode(app, body);
    return transact(app, {}, (work) => signIn(work, { ...body, language: t.language }));
  });

  app.post('/auth/sign-out', { config: { access: 'user' } }, async ({ actor }) => {
    await transact(app, { actor }, (work) => endSessions(work, actor));
    return { ok: true };
  });
}
