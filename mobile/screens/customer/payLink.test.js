import { screen, waitFor } from '@testing-library/react-native';
import { sharePdf } from '../../services/pdfFile';
import { openApp, press, startServer, type } from '../../testing/app';

jest.mock('../../services/pdfFile', () => ({ sharePdf: jest.fn(async () => {}) }));

test('a caller pays through a link, and shares a receipt that names neither them nor their card', async () => {
  const { owner, book, takeTo } = await (await startServer()).createHauler();
  const customer = { name: 'Pat Caller', phone: '512-555-0142' };
  const job = await takeTo(await book({ by: owner, card: null, customer }), 'on_site');
  const { link } = await owner.post(`/jobs/${job.id}/pay-link`, {});
  await openApp(null, `pay/${link.split('/').at(-1)}`);

  await type('Card number', '4242424242424242');
  await type('Expiration', '1245');
  await type('Security code', '737');
  await press('Pay $433.00');
  await press(/Receipt R-1001-1/);
  await screen.findByText('Total paid');
  expect(screen.queryByText(/Pat Caller|4242/)).toBeNull();

  await press('Share PDF');
  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith('Receipt-R-1001-1', expect.stringContaining('$433.00')),
  );
  await press('Back');
  await screen.findByText("You're all set");
});
