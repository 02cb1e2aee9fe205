import { newIdempotencyKey } from '../../services/api/idempotency';
import { photoFiles } from '../../services/photoFiles';
import { sendRequest } from '../request';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Sends a PhotoField's photo now. Gives `{data: {id}}` or `{error}`. */
export const uploadPhoto = (photo, options) => async (dispatch) => {
  const body = new FormData();
  body.append('photo', await photoFiles.formPart(photo.uri));
  return dispatch(
    sendRequest({
      url: '/photos',
      method: 'POST',
      body,
      timeout: UPLOAD_TIMEOUT_MS,
      idempotencyKey: newIdempotencyKey(),
      ...options,
    }),
  );
};
