import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '#domain/dates.js';
import { poundsToTons } from '#domain/weight.js';
import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { isOffered } from '../../../utils/staffActions';
import { Menu, MenuRow } from '../../ui';

const lines = (...parts) => parts.filter(Boolean).join('\n');

/** Who, when and what. A row that can be changed now opens its sheet. */
export function JobFacts({ job, onAction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const opens = (name) => (isOffered(job, name) ? () => onAction(name, job) : undefined);
  const dated = (name, date) => date && t(`dispatch.job.${name}`, { date });
  const { prices } = job;

  return (
    <Menu>
      <MenuRow
        icon="calendar"
        title={`${format.shortDay(job.dropDate)} – ${format.shortDay(job.pickupDate)}`}
        subtitle={lines(
          t('dispatch.job.days', { count: daysBetween(job.dropDate, job.pickupDate) }),
          dated('delivered', job.deliveredDate),
          dated('pickupAsked', job.pickupRequestedDate),
          dated('pickedUp', job.pickedUpDate),
        )}
        onPress={opens('reschedule')}
      />
      <MenuRow
        icon="dumpster"
        title={`${job.sizeLabel} · ${job.wasteTypeName}`}
        subtitle={
          job.containerCode
            ? t('dispatch.job.container', { code: job.containerCode })
            : t('dispatch.job.noContainer')
        }
        onPress={opens('container')}
      />
      {(job.driverId || isOffered(job, 'driver')) && (
        <MenuRow
          icon="truck"
          tone={job.driverId ? 'success' : 'warning'}
          title={job.driverName ?? t('dispatch.job.noDriver')}
          subtitle={t('dispatch.filter.driverId')}
          onPress={opens('driver')}
        />
      )}
      {(job.pounds !== null || isOffered(job, 'weight')) && (
        <MenuRow
          icon="weight"
          tone={job.pounds === null ? 'warning' : 'success'}
          title={
            job.pounds === null
              ? t('dispatch.job.noWeight')
              : t('dispatch.job.weight', { count: poundsToTons(job.pounds) })
          }
          subtitle={t('dispatch.job.allowance', {
            count: poundsToTons(prices.includedPounds),
            cents: prices.overagePerTonCents,
          })}
          onPress={opens('weight')}
        />
      )}
      <MenuRow
        icon="user"
        title={job.customerName}
        subtitle={[format.phone(job.contactPhone), prices.zoneName].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('CustomerDetail', { id: job.customerId })}
      />
    </Menu>
  );
}
