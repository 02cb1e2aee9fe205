import { send } from '../services/api/client';
import { isUnsettled } from '../services/api/idempotency';
import { connectionChanged, selectOnline } from './slices/connectivity';
import { selectSession, signedOut } from './slices/session';

/**
 * Sends a request as the signed-in person: the base query of every endpoint, and a plain call for thunks.
 * @param args a path, or `{url, method, body, params, idempotencyKey, token, businessId}` and any axios option.
 *   A write gets a key by itself; `idempotencyKey: null` sends none.
 */
export async function request(args, { type, dispatch, getState, extra: { keyring } }) {
  const session = selectSession(getState());
  const {
    token = session.token,
    businessId = session.businessId,
    ...rest
  } = typeof args === 'string' ? { url: args } : args;
  const call = { method: 'GET', ...rest };
  if (call.method !== 'GET' && call.idempotencyKey === undefined) call.idempotencyKey = keyring.keyFor(call);

  // Reads start as a screen opens. A turn's wait lets it be painted first, and it couldn't show them sooner.
  if (type === 'query') await new Promise((resume) => setTimeout(resume));
  const result = await send(call, { token, businessId });

  const { error } = result;
  if (!isUnsettled(error)) keyring.settle(call, call.idempotencyKey);
  const reached = error?.code !== 'offline';
  if (error?.code !== 'timeout' && reached !== selectOnline(getState())) dispatch(connectionChanged(reached));
  if (error?.status === 401 && token && token === getState().session.token)
    dispatch(signedOut({ expired: true }));
  return result;
}

/** `await dispatch(sendRequest(args))` gives `{data}` or `{error}`, with nothing cached. */
export const sendRequest = (args) => (dispatch, getState, extra) =>
  request(args, { dispatch, getState, extra });
