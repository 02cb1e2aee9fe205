import { memo, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays } from '#domain/dates.js';
import { dayOfStop, inStopOrder, routeMeters, stopsOn } from '#domain/route.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { PinMap } from '../../components/map';
import { Bell } from '../../components/notifications/Bell';
import { ComingUp, DoneToday, LoadsToWeigh } from '../../components/route/RouteLists';
import { StopList } from '../../components/route/StopList';
import { mapStops, miles } from '../../components/route/stopText';
import { isStillToSend, UnsentChanges } from '../../components/route/UnsentChanges';
import { useStopSteps } from '../../components/route/useStopSteps';
import { Button, Section, Segmented, Unhurried } from '../../components/ui';
import { useFormat, useSession } from '../../hooks';
import { useDriverRoute } from '../../hooks/useDriverRoute';
import { useTranslation } from '../../localization/useTranslation';
import { prefetch } from '../../services/prefetch';
import { selectUnsent } from '../../store/outbox/slice';
import { size } from '../../styles';

const NEXT_SCREENS = [() => import('./StopDetailScreen'), () => import('./StopOrderScreen')];

export default function RouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { day: dayText } = useFormat();
  const { user, isStaff } = useSession();
  const driverId = (isStaff && params?.driverId) || user.id;
  const isOwn = driverId === user.id;
  const query = useDriverRoute(driverId);
  const route = query.data;
  const steps = useStopSteps(route);
  const unsent = useSelector(selectUnsent).filter(isStillToSend).length;
  const [daysAhead, setDaysAhead] = useState(0);
  useEffect(() => prefetch(...NEXT_SCREENS), []);

  const day = route && addDays(route.today, daysAhead);
  const sent = unsent > 0 ? t('driver.outbox.unsent', { count: unsent }) : t('driver.outbox.allSent');

  return (
    <Screen
      title={
        isOwn || !route ? t('driver.route.title') : t('driver.route.titleOf', { name: route.driver.name })
      }
      subtitle={[day && dayText(day), isOwn && sent].filter(Boolean).join(' · ')}
      right={!isStaff && <Bell />}
      sheet={steps.sheet}
      onRefresh={query.refetch}
    >
      <UnsentChanges />
      <QueryState query={query}>
        {() => (
          <Unhurried>
            <DayChoice route={route} value={daysAhead} onChange={setDaysAhead} />
            <Day route={route} day={day} steps={steps} isOwn={isOwn} navigation={navigation} />
          </Unhurried>
        )}
      </QueryState>
    </Screen>
  );
}

function DayChoice({ route: { jobs, today }, ...choice }) {
  const { t } = useTranslation();
  const options = ['today', 'tomorrow'].map((name, value) => ({
    value,
    label: `${t(`driver.route.${name}`)} (${stopsOn(jobs, addDays(today, value), today).length})`,
  }));
  return <Segmented label={t('driver.route.day')} options={options} {...choice} />;
}

const Day = memo(function Day({ route: { jobs, today, driver }, day, steps, isOwn, navigation }) {
  const { t } = useTranslation();
  const isToday = day === today;
  const stops = stopsOn(jobs, day, today);
  const done = jobs.filter((job) => isToday && (job.pickedUpDate ?? job.deliveredDate) === today);
  const unweighed = jobs.filter((job) => isToday && job.status === 'completed' && job.pounds == null);
  const later = inStopOrder(jobs, today).filter((job) => dayOfStop(job, today) > day);
  const open = ({ id }) => navigation.navigate('StopDetail', { id });
  const reorder = () => navigation.navigate('StopOrder', { driverId: driver.id, day });
  // On a short phone the map would push the next stop's buttons under the tab bar.
  const roomy = useWindowDimensions().height >= size.tallPhone;
  const map = stops.length > 0 && <PinMap stops={mapStops(stops)} height={150} onPressStop={open} />;

  return (
    <>
      {stops.length === 0 ? (
        <NoStops isToday={isToday} finished={done.length > 0} />
      ) : (
        <>
          {roomy && map}
          <Section
            title={t('driver.route.stops', { count: stops.length })}
            hint={stops.length > 1 && t('driver.route.estimate', { miles: miles(routeMeters(stops)) })}
            action={
              stops.length > 1 && (
                <Button
                  size="small"
                  variant="secondary"
                  icon="list"
                  title={t('driver.route.reorder')}
                  onPress={reorder}
                />
              )
            }
          >
            <StopList stops={stops} today={today} steps={isOwn && isToday ? steps : null} onOpen={open} />
          </Section>
          {!roomy && map}
        </>
      )}
      <LoadsToWeigh jobs={unweighed} onWeigh={(job) => steps.open('weight', job)} />
      <DoneToday jobs={done} onOpen={open} />
      <ComingUp jobs={later} onOpen={open} />
    </>
  );
});

function NoStops({ isToday, finished }) {
  const { t } = useTranslation();
  if (finished) return <EmptyState icon="check-circle" title={t('driver.route.finished')} />;
  const title = isToday ? t('driver.route.noneToday') : t('driver.route.noneTomorrow');
  return <EmptyState icon="truck" title={title} message={t('driver.route.noneHint')} />;
}
