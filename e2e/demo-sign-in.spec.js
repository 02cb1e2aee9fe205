import { buildDemo } from '../server/demo/demo.js';
import { expect, shoot, tap, test as base } from './support/fixtures.js';

const test = base.extend({
  server: async ({ serverOptions }, provide) => {
    const app = await buildDemo(serverOptions);
    await provide({ url: await app.listen({ host: '127.0.0.1', port: 0 }) });
    await app.close();
  },
});

test('the demo signs each role in with one tap', async ({ openApp }) => {
  for (const [role, firstTab] of [
    [/^Owner/, 'Home'],
    [/^Customer/, 'Orders'],
    [/^Driver/, 'Route'],
  ]) {
    const page = await openApp(null);
    await expect(page.getByText('Try the demo')).toBeVisible();
    if (firstTab === 'Home') await shoot(page, 'demo');
    await tap(page, role);
    await expect(page.getByRole('tab', { name: firstTab })).toHaveAttribute('aria-selected', 'true');
  }
});
