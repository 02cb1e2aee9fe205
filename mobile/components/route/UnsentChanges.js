import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat, useOnline } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { photoFiles } from '../../services/photoFiles';
import { removeChange } from '../../store/outbox/queue';
import { changeRetried, selectRefused, selectWaiting } from '../../store/outbox/slice';
import { Photo } from '../photos';
import { Button, ConfirmSheet, IconButton, Notice, Row, Stack, Text } from '../ui';
import { useKeptPhoto } from './useKeptPhoto';

const hasEvidence = ({ action, body }) => action !== 'order' && !body.status?.startsWith('en_route');

/** True when the phone holds the only copy of what the driver recorded. */
const isOnlyHere = (change) => hasEvidence(change) && !change.refusal.kept;

/** A refused change that the driver can only acknowledge is no longer on its way. */
export const isStillToSend = (change) => !change.refusal || isOnlyHere(change);

function KeptPhoto({ name, label, shareable }) {
  const { t } = useTranslation();
  const uri = useKeptPhoto(name);
  if (!uri) return null;
  return (
    <>
      <Photo uri={uri} label={label} size={56} />
      {shareable && (
        <IconButton
          variant="card"
          icon="share"
          label={t('driver.outbox.sharePhoto')}
          onPress={() => photoFiles.share(name)}
        />
      )}
    </>
  );
}

function ChangeRow({ change }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { action, body, photos, at, refusal } = change;
  const label = t(`driver.outbox.change.${body.status ?? action}`);
  return (
    <Row wrap>
      <Stack gap={0} style={{ flexGrow: 1, flexBasis: 120 }}>
        <Text variant="label">{label}</Text>
        <Text variant="small">{[dateTime(at), body.note].filter(Boolean).join('\n')}</Text>
      </Stack>
      {Object.values(photos).map((name) => (
        <KeptPhoto key={name} name={name} label={label} shareable={refusal && !refusal.kept} />
      ))}
    </Row>
  );
}

/** The refused changes of one job: what was not recorded, why, and where its photos are now. */
function Refused({ changes }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [confirming, setConfirming] = useState(false);
  const [{ job }] = changes;
  const onlyHere = changes.some(isOnlyHere);
  const reasons = new Set(changes.map(({ refusal }) => refusal.message));
  if (changes.some(({ refusal }) => refusal.kept)) reasons.add(t('driver.outbox.kept'));
  if (onlyHere) reasons.add(t('driver.outbox.onlyHere'));

  const forget = () => changes.forEach((change) => dispatch(removeChange(change)));
  const retry = () => changes.forEach(({ id, refusal }) => refusal.kept || dispatch(changeRetried(id)));

  return (
    <Notice
      tone="danger"
      title={job ? `${t('common.outbox.refused', job)}\n${job.address}` : t('common.outbox.orderRefused')}
      message={[...reasons].join(' ')}
    >
      {job && changes.map((change) => <ChangeRow key={change.id} change={change} />)}
      {onlyHere ? (
        <Row>
          <Button
            flex
            variant="outline"
            title={t('driver.outbox.delete')}
            onPress={() => setConfirming(true)}
          />
          <Button flex title={t('common.retry')} onPress={retry} />
        </Row>
      ) : (
        <Button variant="outline" title={t('driver.outbox.understood')} onPress={forget} />
      )}
      <ConfirmSheet
        danger
        visible={confirming}
        title={t('driver.outbox.deleteTitle')}
        message={t('driver.outbox.deleteMessage')}
        confirmLabel={t('driver.outbox.deleteConfirm')}
        onConfirm={forget}
        onClose={() => setConfirming(false)}
      />
    </Notice>
  );
}

/** Silent while changes are going through, so that the page doesn't jump after every tap. */
function HeldUp({ changes, listed }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useOnline();
  const [first] = useSelector(selectWaiting);
  if (changes.length === 0 || (online && !first.stalled)) return null;
  return (
    <Notice
      tone="warning"
      icon="upload-cloud"
      title={t('driver.outbox.count', { count: changes.length })}
      message={online ? t('driver.outbox.retrying') : t('driver.outbox.whenOnline')}
    >
      {listed && changes.map((change) => <ChangeRow key={change.id} change={change} />)}
      {online && (
        <Button
          variant="outline"
          title={t('driver.outbox.sendNow')}
          onPress={() => dispatch(changeRetried(first.id))}
        />
      )}
    </Notice>
  );
}

/** What this person did that the server doesn't have: all of it, or one job's. */
export function UnsentChanges({ jobId }) {
  const concerned = (changes) => changes.filter(({ job }) => !jobId || job?.id === jobId);
  const refused = concerned(useSelector(selectRefused));
  const waiting = concerned(useSelector(selectWaiting));
  return (
    <>
      {[...new Set(refused.map(({ job }) => job?.id))].map((id) => (
        <Refused key={id ?? 'order'} changes={refused.filter(({ job }) => job?.id === id)} />
      ))}
      <HeldUp changes={waiting} listed={Boolean(jobId)} />
    </>
  );
}
