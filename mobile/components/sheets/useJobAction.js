import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { refusalText } from '#domain/refusal.js';
import { check } from '#domain/schemas/common.js';
import { actionBodies } from '#domain/schemas/jobs.js';
import { useDebounced } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { isUnsettled } from '../../services/api/idempotency';
import { haptics } from '../../services/haptics';
import { useJobActionMutation, usePreviewJobActionQuery } from '../../store/endpoints/jobs';

const ONLY_WHEN_ASKED = { refetchOnFocus: false, refetchOnMountOrArgChange: true };

/**
 * One action on a job, with what it would do to the money. It is sent with the total that was shown, so the
 * server refuses it if that has changed.
 * @param input what the form holds. `schema` turns it into the body, and defaults to the route's own.
 */
export function useJobAction({ job, action, input, schema = actionBodies[action] }) {
  const { t } = useTranslation();
  const { value: body, faults } = schema ? check(schema, input) : { value: input };
  const wanted = faults ? null : JSON.stringify(body);
  const settled = useDebounced(wanted, 200) === wanted;
  const [send] = useJobActionMutation();
  const [attempt, setAttempt] = useState(null);

  // While a write may have happened, its figures stay put. Trying again is then the same request, done once.
  const current = attempt?.wanted === wanted ? attempt : null;
  const inDoubt = Boolean(current) && (current.busy || isUnsettled(current.error));
  const asked = usePreviewJobActionQuery(
    wanted && settled && !inDoubt ? { id: job.id, action, body, version: job.version } : skipToken,
    ONLY_WHEN_ASKED,
  );
  const fresh = asked.isSuccess && !asked.isFetching ? asked.currentData : undefined;
  const preview = inDoubt ? current.preview : fresh;
  const previewError = asked.isError && !asked.isFetching ? asked.error : undefined;
  const refusal = current?.error ?? previewError;

  /** Resolves to the Job, or to undefined once the reason is on show. */
  async function run() {
    if (!preview) {
      setAttempt({ wanted });
      if (previewError) asked.refetch();
      return void haptics.error();
    }
    setAttempt({ wanted, preview, busy: true });
    const query = { expectedTotalCents: preview.totalCents };
    const { data, error } = await send({ id: job.id, action, body, query });
    setAttempt({ wanted, preview, error, busy: Boolean(data) });
    if (error) haptics.error();
    return data;
  }

  const fault = (field) => attempt && faults?.find((each) => each.field === field);
  return {
    body,
    preview,
    refusal,
    run,
    previewing: Boolean(wanted) && !preview && !previewError,
    busy: Boolean(current?.busy),
    errorOf: (field) => {
      if (fault(field)) return refusalText(t, fault(field));
      return refusal?.field === field ? refusal.message : undefined;
    },
  };
}
