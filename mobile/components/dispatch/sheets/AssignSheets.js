import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { later } from '#domain/dates.js';
import { stopKind } from '#domain/route.js';
import { useLatest, useSession } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { toast } from '../../../services/toast';
import { useListContainersQuery } from '../../../store/endpoints/containers';
import { useJobActionMutation } from '../../../store/endpoints/jobs';
import { useListDriversQuery } from '../../../store/endpoints/people';
import { QueryState } from '../../common';
import { Button, Icon, Menu, MenuRow, Notice, Sheet, Skeleton, Text } from '../../ui';

/** One tap on a row assigns it. `rowsOf(data)` gives `{key, body, chosen, done}` and a MenuRow's props. */
function AssignSheet({ job, sheet, title, hint, query, rowsOf, release }) {
  const [send, { isLoading, error, originalArgs }] = useJobActionMutation();

  async function assign({ body, done }) {
    const { data } = await send({ id: job.id, action: 'assign', body });
    if (!data) return;
    toast.success(done);
    sheet.onClose();
  }

  const footer = (error || release) && (
    <>
      <Notice tone="danger" message={error?.message} />
      {release && (
        <Button variant="ghost" title={release.title} disabled={isLoading} onPress={() => assign(release)} />
      )}
    </>
  );
  const isSending = (body) => isLoading && JSON.stringify(body) === JSON.stringify(originalArgs.body);
  const choose = useLatest((key) => {
    const row = rowsOf(query.data).find((each) => each.key === key);
    if (!isLoading) return row.chosen ? sheet.onClose() : assign(row);
  });

  return (
    <Sheet {...sheet} title={title} footer={footer}>
      {Boolean(hint) && <Text variant="label">{hint}</Text>}
      <QueryState query={query} skeleton={<Skeleton height={130} />}>
        {(data) => (
          <Menu>
            {rowsOf(data).map(({ key, body, done: _done, ...row }) => (
              <Choice key={key} id={key} {...row} sending={isSending(body)} onChoose={choose} />
            ))}
          </Menu>
        )}
      </QueryState>
    </Sheet>
  );
}

const Choice = memo(function Choice({ id, chosen, sending, onChoose, ...row }) {
  const tick = chosen ? <Icon name="check" color="primary" /> : undefined;
  return (
    <MenuRow
      {...row}
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      right={sending ? <ActivityIndicator /> : tick}
      onPress={() => onChoose(id)}
    />
  );
});

export function DriverSheet({ job, sheet }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const date = later(job.today, job.nextStopDate);
  const stop = stopKind(job);
  const isMe = (driver) => driver.userId === user.id;

  const row = (driver) => ({
    key: driver.userId,
    icon: isMe(driver) ? 'user' : 'truck',
    title: isMe(driver) ? t('dispatch.assign.me', { name: driver.name }) : driver.name,
    subtitle: t('dispatch.assign.stops', { count: driver.stops }),
    chosen: driver.userId === job.driverId,
    body: { driverId: driver.userId },
    done: t('dispatch.assign.driverDone', { name: driver.name, number: job.number }),
  });
  const release = {
    title: t('dispatch.assign.unassign'),
    body: { driverId: null },
    done: t('dispatch.assign.unassigned'),
  };

  return (
    <AssignSheet
      job={job}
      sheet={sheet}
      title={t('dispatch.action.driver')}
      hint={stop && t(`dispatch.card.${stop}On`, { date })}
      query={useListDriversQuery(date)}
      rowsOf={(drivers) => [...drivers.filter(isMe), ...drivers.filter((driver) => !isMe(driver))].map(row)}
      release={job.driverId && release}
    />
  );
}

export function ContainerSheet({ job, sheet }) {
  const { t } = useTranslation();
  const usable = ({ sizeId, state }) =>
    sizeId === job.sizeId && state !== 'retired' && state !== 'maintenance';
  const rank = ({ id, state }) => (id === job.containerId ? 0 : state === 'available' ? 1 : 2);
  const freeFirst = (one, other) => rank(one) - rank(other);

  function whereIs({ state, currentJobId, currentJobNumber: number, dropDate, pickupDate }) {
    if (currentJobId === job.id) return t('dispatch.assign.container.thisJob');
    return t(`dispatch.assign.container.${state}`, { number, dropDate, pickupDate });
  }
  const row = (container) => ({
    key: container.id,
    icon: 'dumpster',
    tone: container.state === 'available' || container.id === job.containerId ? 'success' : 'neutral',
    title: container.code,
    subtitle: whereIs(container),
    chosen: container.id === job.containerId,
    body: { containerId: container.id },
    done: t('dispatch.assign.containerDone', { code: container.code, number: job.number }),
  });

  return (
    <AssignSheet
      job={job}
      sheet={sheet}
      title={t('dispatch.action.container')}
      hint={t('dispatch.assign.needed', {
        size: job.sizeLabel,
        dropDate: job.dropDate,
        pickupDate: job.pickupDate,
      })}
      query={useListContainersQuery()}
      rowsOf={({ items }) => items.filter(usable).sort(freeFirst).map(row)}
    />
  );
}
