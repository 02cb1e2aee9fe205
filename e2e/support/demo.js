import { clientFor } from '../../server/demo/client.js';
import { buildDemo } from '../../server/demo/demo.js';
import { MONDAY_MORNING } from '../../server/testing/harness.js';
import { test as base } from './fixtures.js';

/** Tests on the demo's business. `server.signIn(role)` gives a person for `openApp`. */
export const test = base.extend({
  server: async ({ serverOptions }, provide) => {
    const { now = MONDAY_MORNING } = serverOptions;
    const app = await buildDemo({}, () => now);
    async function signIn(role) {
      const session = await clientFor(app).post('/demo/sign-in', { role });
      return { ...clientFor(app, session.token), ...session };
    }
    await provide({ url: await app.listen({ host: '127.0.0.1', port: 0 }), now, signIn });
    await app.close();
  },
});
