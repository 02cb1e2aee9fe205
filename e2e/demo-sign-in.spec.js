import { test } from './support/demo.js';
import { expect, shoot, tap } from './support/fixtures.js';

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
