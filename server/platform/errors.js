import { notFound, Refusal, refusalText } from '#domain/refusal.js';
import { check } from '#domain/schemas/common.js';
import { storageFault } from '../db/faults.js';
import { translatorFor } from './localization.js';

const MAX_FAULTS_LISTED = 20;

const FRAMEWORK_CODES = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'body_too_large',
  FST_ERR_CTP_INVALID_JSON_BODY: 'body_not_json',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'body_not_json',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'body_not_json',
};

export const validateWithZod =
  ({ schema, httpPart }) =>
  (input) => {
    const { value, faults } = check(schema, input ?? {});
    if (!faults) return { value };
    if (httpPart === 'params') return { error: notFound() };
    const refusal = new Refusal(faults[0].code, { ...faults[0], status: 400 });
    return { error: Object.assign(refusal, { faults: faults.slice(0, MAX_FAULTS_LISTED) }) };
  };

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) {
    return new Refusal(FRAMEWORK_CODES[error.code] ?? 'request_unreadable', { status: error.statusCode });
  }
  // A driver's error carries the query's values, which may be a gate code, so only these are logged.
  request.log.error(
    { route: request.routeOptions.url, code: error.code, stack: error.stack },
    'Request failed',
  );
  const fault = storageFault(error);
  return new Refusal(fault ?? 'server_fault', { status: fault ? 503 : 500 });
}

export function sendRefusal(error, request, reply) {
  const refusal = asRefusal(error, request);
  const { status, code, field, faults } = refusal;
  // A request whose address can't be read never gets its own `t`.
  const t = translatorFor(request.headers['accept-language']);
  const fields = faults?.toReversed().map((fault) => [fault.field ?? '', refusalText(t, fault)]);
  const details = fields ? { fields: Object.fromEntries(fields) } : refusal.details;
  reply
    .code(status)
    .type('application/json')
    .send({ code, message: refusalText(t, refusal), field, details });
}
