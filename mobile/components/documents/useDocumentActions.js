import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../../localization/useTranslation';
import { sharePdf } from '../../services/pdfFile';
import { toast } from '../../services/toast';
import { useMailDocumentMutation } from '../../store/endpoints/documents';
import { sendRequest } from '../../store/request';

/** Gives `share(document)`, which opens the share sheet on its PDF. A pay link's receipt brings its own page. */
export function useShareDocument() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);

  async function share({ id, fileName, html }) {
    setBusy(true);
    const { data, error } = html ? { data: { html } } : await dispatch(sendRequest(`/documents/${id}/page`));
    if (error) toast.error(error.message);
    else await sharePdf(fileName, data.html).catch(() => toast.error(t('documents.shareFailed')));
    setBusy(false);
  }
  return { share, busy };
}

/** Gives `mail(documentId)`, which sends it to the customer and resolves to the refusal, if there is one. */
export function useMailDocument() {
  const { t } = useTranslation();
  const [send, { isLoading: busy }] = useMailDocumentMutation();

  async function mail(id) {
    const { data, error } = await send(id);
    if (data) toast.success(t('documents.mailed', { email: data.email }));
    return error;
  }
  return { mail, busy };
}
