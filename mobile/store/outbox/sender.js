import { i18n } from '../../localization';
import { isUnsettled } from '../../services/api/idempotency';
import { photoFiles } from '../../services/photoFiles';
import { toast } from '../../services/toast';
import { api } from '../api';
import { receiveJob } from '../endpoints/jobs';
import { uploadPhoto } from '../endpoints/photos';
import { sendRequest } from '../request';
import { selectOnline } from '../slices/connectivity';
import { stopsChanged } from '../slices/routes';
import { selectScope } from '../slices/session';
import { removeChange } from './queue';
import {
  changeRefused,
  changeRemoved,
  changeRetried,
  changeStalled,
  photoSent,
  selectWaiting,
} from './slice';
import { isOnDisk } from './storage';

const retryDelayMs = (failures) => Math.min(2 ** failures * 500, 30_000);

// `server_error` is a reply that isn't our server's, such as a proxy's.
const mayPass = (error) =>
  isUnsettled(error) || [401, 408, 429].includes(error.status) || error.code === 'server_error';

/** A Wi-Fi sign-in page answers everything with a 200, which must not count as sent. */
function unlessIntercepted(result) {
  if (result.error || result.data?.id || result.data?.items) return result;
  return { error: { status: 0, message: i18n.t('common.serverError') } };
}

/** Sends a change's photos and then the change. Gives `{data}` or `{error}`. */
async function transmit({ id, action, job, photos, at, ...change }, credentials, dispatch) {
  const body = { ...change.body, at };
  for (const [field, file] of Object.entries(photos)) {
    if (body[field]) continue;
    const uri = await photoFiles.uriOf(file);
    if (!uri)
      return { error: { status: 410, code: 'photo_gone', message: i18n.t('common.outbox.photoGone') } };
    const options = { ...credentials, idempotencyKey: `${id}.${field}` };
    const { data, error } = unlessIntercepted(await dispatch(uploadPhoto({ uri }, options)));
    if (error) return { error };
    body[field] = data.id;
    dispatch(photoSent({ id, field, photoId: data.id }));
  }
  const url = job ? `/jobs/${job.id}/${action}` : '/route/order';
  return unlessIntercepted(
    await dispatch(sendRequest({ url, method: 'POST', body, idempotencyKey: id, ...credentials })),
  );
}

/** Shows the server's state after its last word on a change. */
function takeReply({ job }, { data, error }, dispatch) {
  const current = error ? error.details?.job : data;
  const isGone = error ? [404, 409].includes(error.status) && !current : data.removed;
  if (job && isGone) dispatch(stopsChanged([{ id: job.id, removed: true }]));
  else if (current) dispatch(job ? receiveJob(current) : stopsChanged(current.items));
  dispatch(api.util.invalidateTags(job && isGone ? ['Route', { type: 'Job', id: job.id }] : ['Route']));
}

/** Gives false if the change has to be sent again. */
const sendChange =
  (change) =>
  async (dispatch, getState, { persistor }) => {
    const { id, businessId, job } = change;
    // Fixed now, so that whoever signs in meanwhile can't become the sender.
    const credentials = { token: getState().session.token, businessId };
    const scope = selectScope(getState());

    if (!(await isOnDisk(id, persistor))) {
      // It failed to save and its form is still open, or another tab has sent it.
      dispatch(changeRemoved(id));
      return true;
    }

    const result = await transmit(change, credentials, dispatch);
    const { error } = result;
    if (error && mayPass(error)) {
      if (error.status !== 401) dispatch(changeStalled({ id, message: error.message }));
      return false;
    }

    const isOnScreen = scope === selectScope(getState()) && businessId === getState().session.businessId;
    if (isOnScreen) takeReply(change, result, dispatch);
    if (!error) {
      await dispatch(removeChange(change));
      return true;
    }
    const { code, message, details } = error;
    dispatch(changeRefused({ id, refusal: { code, message, kept: Boolean(details?.kept) } }));
    const title = job ? i18n.t('common.outbox.refused', job) : i18n.t('common.outbox.orderRefused');
    if (isOnScreen) toast.show({ tone: 'danger', title, message });
    return true;
  };

const nextToSend = (state) => state.session.token && selectOnline(state) && selectWaiting(state)[0];

const isWorthTryingNow = (action, state, before) =>
  changeRetried.match(action) ||
  api.internalActions.onFocus.match(action) ||
  selectOnline(state) !== selectOnline(before) ||
  state.session.token !== before.session.token;

/** A listener that sends the signed-in person's changes, one at a time and in order, whenever it can. */
export function outboxSender() {
  let sending = false;
  return {
    predicate: (_action, state) => !sending && Boolean(nextToSend(state)),
    async effect(_action, { dispatch, getState, condition, signal }) {
      sending = true;
      try {
        for (let failures = 0; !signal.aborted && nextToSend(getState());) {
          const settled = await dispatch(sendChange(nextToSend(getState()))).catch(console.warn);
          failures = settled ? 0 : failures + 1;
          if (!settled) await condition(isWorthTryingNow, retryDelayMs(failures));
        }
      } finally {
        sending = false;
      }
    },
  };
}
