import { memo } from 'react';
import { JobCard } from '../../components/cards/JobCard';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { AlertGroup } from '../../components/dispatch/AlertGroup';
import { Figures } from '../../components/dispatch/Figures';
import { HomeCounts } from '../../components/dispatch/HomeCounts';
import { useJobActions } from '../../components/dispatch/useJobActions';
import { Bell } from '../../components/notifications/Bell';
import { SetupChecklist } from '../../components/setup/SetupChecklist';
import { Button, Row, Section, Unhurried } from '../../components/ui';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetHomeQuery } from '../../store/endpoints/home';

// A driver may be waiting on these, so they come before new requests.
const isFromTheRoad = ({ kind }) => kind === 'problem' || kind === 'stranded';

export default function HomeScreen({ navigation }) {
  const { business } = useSession();
  const format = useFormat();
  const home = useGetHomeQuery();
  const { run, sheet } = useJobActions();
  return (
    <Screen
      title={business.name}
      subtitle={format.day(home.data?.today ?? business.today)}
      right={<Bell />}
      header={<HomeCounts counts={home.data?.counts} />}
      sheet={sheet}
      onRefresh={home.refetch}
    >
      {home.data && <SetupChecklist booked={home.data.booked} />}
      <Unhurried>
        <QueryState query={home}>
          {(data) => <Today home={data} navigation={navigation} onAction={run} />}
        </QueryState>
      </Unhurried>
    </Screen>
  );
}

const Today = memo(function Today({ home, navigation, onAction }) {
  const { today, booked, counts, revenue, requests, alerts, ownStops } = home;
  const { t } = useTranslation();
  const { money } = useFormat();
  const others = alerts.filter((group) => !isFromTheRoad(group));
  const draw = (group) => <AlertGroup key={group.kind} group={group} onAction={onAction} />;
  const allRequests = counts.new > requests.length && (
    <Button
      size="small"
      variant="ghost"
      title={t('dispatch.home.showAll', { total: counts.new })}
      onPress={() => navigation.navigate('Jobs', { view: 'new' })}
    />
  );

  return (
    <>
      <Figures
        figures={[
          { label: t('dispatch.home.revenueToday'), value: money(revenue.todayCents) },
          { label: t('dispatch.home.revenueMonth'), value: money(revenue.monthCents) },
        ]}
        onPress={() => navigation.navigate('Analytics')}
      />
      <Row align="stretch">
        <Button
          flex
          size="small"
          variant="secondary"
          icon="plus"
          title={t('dispatch.jobs.new')}
          onPress={() => navigation.navigate('Booking')}
        />
        <Button
          flex
          size="small"
          variant="secondary"
          icon="navigation"
          title={ownStops > 0 ? t('dispatch.home.myStops', { count: ownStops }) : t('dispatch.home.myRoute')}
          onPress={() => navigation.navigate('Route')}
        />
      </Row>
      {alerts.filter(isFromTheRoad).map(draw)}
      {requests.length > 0 && (
        <Section title={t('dispatch.home.requests')} action={allRequests}>
          {requests.map((job) => (
            <JobCard key={job.id} job={job} today={today} onAction={onAction} />
          ))}
        </Section>
      )}
      {others.length > 0 && <Section title={t('dispatch.home.alerts')}>{others.map(draw)}</Section>}
      {booked && requests.length + alerts.length === 0 && (
        <EmptyState
          icon="check-circle"
          title={t('dispatch.home.calm')}
          message={t('dispatch.home.calmHint')}
        />
      )}
    </>
  );
});
