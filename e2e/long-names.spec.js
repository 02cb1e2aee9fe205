import { sheetOf } from './support/dispatch.js';
import { expect, onMonday, tap, test } from './support/fixtures.js';
import { fullyDrawn, layoutFaults } from './support/looks.js';

const ONE_WORD = 'Wolfeschlegelsteinhausenbergerdorff'.repeat(3);
const SMALL_SPANISH_PHONE = { viewport: { width: 360, height: 640 }, locale: 'es-US' };
const TOTAL = '$95,693.00';

test.use(
  onMonday({
    business: { name: ONE_WORD },
    size: { label: `20 yd ${ONE_WORD}`, basePriceCents: 8_840_000, includedTons: 1 },
  }),
);

async function expectToFit(page) {
  await page.getByText(TOTAL).filter({ visible: true }).first().waitFor();
  await fullyDrawn(page);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
}

test("a name of one long word pushes nothing off the owner's screens", async ({ hauler, openApp }) => {
  await hauler.book({ by: await hauler.join('customer', ONE_WORD) });
  const page = await openApp(hauler.owner, 'jobs', SMALL_SPANISH_PHONE);
  await expectToFit(page);
  await tap(page, /^#1001/);
  await page.getByText('Precio y pagos').waitFor();
  await expectToFit(page);
  await tap(page, 'Aceptar');
  await expect(sheetOf(page)).toContainText('7 días incluidos');
  await expectToFit(page);
});

test("a name of one long word pushes nothing off the customer's screens", async ({ hauler, openApp }) => {
  await hauler.book();
  const page = await openApp(hauler.customer, 'orders', SMALL_SPANISH_PHONE);
  await expectToFit(page);
  await tap(page, /^#1001/);
  await expect(page.getByText('1 tonelada incluida;')).toBeVisible();
  await expectToFit(page);
});
