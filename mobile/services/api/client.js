import axios from 'axios';
import { config } from '../../config';
import { i18n } from '../../localization';

const TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// The app sends a token, so there is no cookie to look for.
const client = axios.create({ timeout: TIMEOUT_MS, withXSRFToken: false });

export const serverAddress = (path) => `${config.serverUrl}${path}`;

/** The headers that say who is asking. Also for images and downloads, which don't go through `send`. */
export const headersFor = ({ token, businessId }) => ({
  'Accept-Language': i18n.language,
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(businessId && { 'X-Business-Id': businessId }),
});

/** Resolves to `{data}` or `{error: {status, code, message, field, details}}`. Status 0 means no reply came. */
export async function send({ url, method, body, headers, idempotencyKey, ...options }, credentials) {
  try {
    const { data } = await client.request({
      url: serverAddress(url),
      method,
      data: body ?? (method === 'POST' ? {} : undefined),
      headers: {
        ...headersFor(credentials),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
      ...options,
    });
    return { data };
  } catch (failure) {
    if (!axios.isAxiosError(failure)) throw failure;
    return { error: explain(failure) };
  }
}

function explain({ response, code }) {
  if (response?.status) {
    const fallback = { code: 'server_error', message: i18n.t('common.serverError') };
    return { ...(response.data?.message ? response.data : fallback), status: response.status };
  }
  if (TIMEOUT_CODES.includes(code)) return { status: 0, code: 'timeout', message: i18n.t('common.timeout') };
  return { status: 0, code: 'offline', message: i18n.t('common.offline') };
}
