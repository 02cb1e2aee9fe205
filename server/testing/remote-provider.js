// A PAYMENT_MODULE whose books are kept by the test at LEDGER_URL, so that they outlive a killed server.
const forward = (call) => async (request) => {
  const reply = await fetch(`${process.env.LEDGER_URL}/${call}`, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  return reply.json();
};

export default Object.fromEntries(
  ['tokenize', 'authorize', 'capture', 'refund'].map((call) => [call, forward(call)]),
);
