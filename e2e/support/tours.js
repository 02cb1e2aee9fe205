// Walks through the demo's screens and sheets. A tour calls `look(page, name)` at each one.
import { addDays } from '#domain/dates.js';
import { field, goOn, tapDays, typeCard } from './booking.js';
import { confirm, sheetOf } from './dispatch.js';
import { setOffline, takePhoto, WITH_CAMERA } from './driving.js';
import { expect, tap } from './fixtures.js';
import { fullyDrawn } from './looks.js';

function guide(page, look) {
  const see = async (name) => {
    await page.getByRole('heading').first().waitFor();
    await fullyDrawn(page);
    await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
    await look(page, name);
  };
  const press = (name) => page.getByRole('button', { name, exact: true }).first().tap();
  async function visit(path, name = path) {
    await page.goto(`/app/${path}`);
    await see(name);
  }
  /** Opens a sheet with these buttons, looks, and closes it. */
  async function sheet(name, first, ...more) {
    await press(first);
    for (const button of more) await tap(page, button);
    await sheetOf(page).waitFor();
    await see(name);
    await confirm(page, 'Close');
  }
  return { see, press, visit, sheet, action: (name) => sheet(name, 'Actions', name) };
}

async function start({ server, openApp, look }, role, path) {
  const person = await server.signIn(role);
  const { items: jobs } = await person.get('/jobs?limit=100');
  const page = await openApp(person, path, WITH_CAMERA);
  const jobThatIs = (status) => jobs.find((job) => job.status === status);
  return { person, page, jobs, jobThatIs, ...guide(page, look) };
}

async function visitor({ server, openApp, look }) {
  const page = await openApp(null);
  const { see, visit } = guide(page, look);
  await see('sign-in');
  await field(page, 'Email address').fill('new@example.com');
  await goOn(page, 'Enter your code', 'Send code');
  await see('code');

  const owner = await server.signIn('owner');
  const { items } = await owner.get('/jobs?limit=100');
  const unpaid = items.find((job) => job.paymentState === 'failed' && job.status === 'requested');
  const { link } = await owner.post(`/jobs/${unpaid.id}/pay-link`, {});
  await page.clock.setSystemTime(server.now);
  await visit(link.split('/app/')[1], 'pay-link-pin');
  await goOn(page, 'Payment', 'Confirm spot');
  await see('pay-link');
}

async function booking(setting) {
  const { person, page, see } = await start(setting, 'customer', 'book');
  const { today } = await person.get('/business');
  await tap(page, /^20 yd/, 'radio');
  await see('size');
  await goOn(page, "What's going in?");
  await tap(page, /^Household/, 'radio');
  await see('waste');
  await goOn(page, 'Which days?');
  await tapDays(page, addDays(today, 15));
  await see('dates');
  await goOn(page, 'Where to?');
  await field(page, 'Delivery address').fill('418 Larkmoor Ln, Austin, TX 78704');
  await page.getByText(/^We deliver to/).waitFor();
  await see('address');
  await goOn(page, 'Mark the spot');
  await tap(page, 'Move the pin 10 ft north');
  await expect(page.getByText('Moved 10 ft north')).toBeVisible();
  await see('pin');
  await goOn(page, 'For the driver', 'Confirm spot');
  await field(page, 'Contact phone').fill('512-555-0110');
  await see('instructions');
  await goOn(page, 'Your quote');
  await see('quote');
  await goOn(page, 'Payment');
  await tap(page, /^New card/, 'radio');
  await typeCard(page);
  await see('payment');
  await goOn(page, 'Booking sent', /^Pay \$/);
  await see('confirmation');
}

async function customer(setting) {
  const { jobThatIs, see, visit, sheet, press, page } = await start(setting, 'customer', 'orders');
  await see('orders');
  await visit(`orders/${jobThatIs('on_site').id}`, 'order-on-site');
  await sheet('swap', /^It's full/);
  await sheet('extend', /^Keep it longer/);
  await sheet('early-pickup', /^Request early pickup/);
  await press(/^Invoice/);
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
  await see('invoice');
  await visit(`orders/${jobThatIs('scheduled').id}`, 'order-scheduled');
  await sheet('cancel', /^Cancel order/);
  await visit('notifications');
  await visit('welcome');
  await sheet('join', /^I'm a driver/);
  await visit('new-business');
}

async function dispatch(setting) {
  const { jobThatIs, see, visit, sheet, action } = await start(setting, 'owner', 'home');
  await see('home');
  await visit('jobs');
  await sheet('filters', /^Filters/);
  await visit(`jobs/${jobThatIs('requested').id}`, 'job-requested');
  await sheet('actions', 'Actions');
  for (const name of ['Accept', 'Decline', 'Reschedule', 'Edit address and pin', 'Share pay link'])
    await action(name);
  await visit('book', 'phone-booking');
}

async function billing(setting) {
  const { jobs, jobThatIs, visit, sheet, action } = await start(setting, 'owner', 'jobs');
  await visit(`jobs/${jobThatIs('accepted').id}`, 'job-accepted');
  for (const name of ['Assign driver', 'Assign container', 'Give a discount', 'Refund']) await action(name);
  await visit(`jobs/${jobThatIs('completed').id}`, 'job-completed');
  await action('Add a fee');
  await sheet('weight', 'Actions', /^(Add|Correct) weight/);
  await visit(
    `jobs/${jobs.find((job) => job.balanceCents > 0 && job.status === 'on_site').id}`,
    'job-unpaid',
  );
  await action('Record cash or check');
  await action('Charge a card');
}

async function office(setting) {
  const { page, person, see, visit, sheet } = await start(setting, 'owner', 'fleet');
  await see('fleet');
  await sheet('container', /In the yard/);
  await tap(page, 'Availability', 'radio');
  await see('availability');
  await visit('fleet/add', 'add-containers');
  await visit('drivers');
  await sheet('driver', /Dana Whitlock/);
  await visit('analytics');
  await visit('customers');
  await visit(`customers/${(await person.get('/customers')).items[0].id}`, 'customer');
  await visit('share');
}

async function settings(setting) {
  const { see, visit, sheet } = await start(setting, 'owner', 'settings');
  await see('settings');
  await sheet('email', /^Email address/);
  await sheet('delete-account', /^Delete account/);
  await visit('pricing');
  await sheet('size-form', /^20 yd/);
  await sheet('waste-form', 'Add a waste type');
  await sheet('zone-form', 'Add a zone');
  await sheet('rules', /^Booking rules/);
  await sheet('working-days', /^Working days/);
  await sheet('business', /^Business details/);
}

async function driver(setting) {
  const { page, person, see, visit, sheet, press } = await start(setting, 'driver', 'route');
  const { items: stops } = await person.get('/route');
  await see('route');
  await press('Reorder');
  await page.getByRole('button', { name: 'Suggest order' }).waitFor();
  await see('reorder');
  const drop = stops.find((job) => job.status === 'scheduled');
  await visit(`stops/${drop.id}`, 'stop');
  await tap(page, 'En route');
  await sheet('problem', 'Problem');
  await sheet('fee', 'Report a fee');
  await tap(page, 'Delivered');
  await see('delivery');
  await takePhoto(page, 'Delivery photo', () => see('camera'));
  await setOffline(page, true);
  await confirm(page, 'Confirm delivery');
  await page.getByText('1 change waiting to send').filter({ visible: true }).waitFor();
  await see('unsent');
}

export const TOURS = { visitor, booking, customer, dispatch, billing, office, settings, driver };
