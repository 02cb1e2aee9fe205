import { Refusal } from '#domain/refusal.js';
import { newIdempotencyKey } from '../../services/api/idempotency';
import { photoFiles } from '../../services/photoFiles';
import { changeQueued, changeRemoved } from './slice';
import { isOnDisk } from './storage';

/** Forgets a change and then its photos, so that a crash in between leaves no change without them. */
export const removeChange =
  ({ id, photos }) =>
  async (dispatch, _getState, { persistor }) => {
    dispatch(changeRemoved(id));
    if (await isOnDisk(id, persistor)) return;
    await Promise.all(Object.values(photos).map(photoFiles.remove));
  };

/**
 * Saves a change on the phone, to be sent in its turn. Resolves once it and its photos are on disk, and
 * otherwise throws a Refusal.
 * @param photos a PhotoField's value, or null, for each field of the body that takes a photo's id
 */
export const queueChange =
  ({ action, job, body, photos = {} }) =>
  async (dispatch, getState, { persistor }) => {
    const { user, businessId } = getState().session;
    const id = newIdempotencyKey();
    const fields = Object.keys(photos).filter((field) => photos[field]);
    const change = {
      id,
      userId: user.id,
      businessId,
      action,
      job: job && { id: job.id, number: job.number, address: job.address },
      body,
      photos: Object.fromEntries(fields.map((field) => [field, `${id}-${field}.jpg`])),
      at: new Date().toISOString(),
    };

    try {
      for (const field of fields) await photoFiles.keep(change.photos[field], photos[field].uri);
      dispatch(changeQueued(change));
      if (await isOnDisk(id, persistor)) return;
    } catch (error) {
      console.warn(error);
    }
    await dispatch(removeChange(change)).catch(console.warn);
    throw new Refusal('phone_storage_full');
  };
