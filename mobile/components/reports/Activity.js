import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { lookOf } from '../jobs/Timeline';
import { Menu, MenuRow, Section } from '../ui';

export function Activity({ events }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (events.length === 0) return null;
  return (
    <Section title={t('reports.analytics.activity')}>
      <Menu>
        {events.map((event) => (
          <MenuRow
            key={event.id}
            {...lookOf(event)}
            title={event.text}
            subtitle={`#${event.jobNumber} · ${event.customerName}\n${format.dateTime(event.at)}`}
            onPress={() => navigation.navigate('JobDetail', { id: event.jobId })}
          />
        ))}
      </Menu>
    </Section>
  );
}
