import { useState } from 'react';
import { lastDays } from '#domain/report-ranges.js';
import { DEFAULT_REPORT_DAYS } from '#domain/schemas/reports.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { ExportButtons } from '../../components/reports';
import { Activity } from '../../components/reports/Activity';
import { Charts } from '../../components/reports/Charts';
import { Figures } from '../../components/reports/Figures';
import { RangeChooser } from '../../components/reports/RangeChooser';
import { IconButton, Sheet, Text } from '../../components/ui';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetAnalyticsQuery } from '../../store/endpoints/reports';

const nothingHappened = ({ orders, revenueCents, containerDaysOut, activity }) =>
  !orders && !revenueCents && !containerDaysOut && activity.length === 0;

export default function AnalyticsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useSession();
  const [choice, setChoice] = useState(DEFAULT_REPORT_DAYS);
  const [exporting, setExporting] = useState(false);
  const range = typeof choice === 'number' ? lastDays(choice, business.today) : choice;
  const rangeText = `${format.date(range.from)} – ${format.date(range.to)}`;
  const query = useGetAnalyticsQuery(range);

  return (
    <Screen
      title={t('reports.analytics.title')}
      subtitle={rangeText}
      right={
        <IconButton
          variant="header"
          icon="share"
          label={t('reports.export.title')}
          onPress={() => setExporting(true)}
        />
      }
      onRefresh={query.refetch}
    >
      <RangeChooser range={range} onChoose={setChoice} />
      <QueryState
        // Another range's figures must never stand under this range's dates.
        query={{ ...query, data: query.currentData }}
        isEmpty={nothingHappened}
        empty={
          <EmptyState
            icon="bar-chart-2"
            title={t('reports.analytics.empty')}
            message={t('reports.analytics.emptyHint')}
            action={{
              title: t('dispatch.jobs.shareCode'),
              icon: 'share-2',
              onPress: () => navigation.navigate('ShareCode'),
            }}
          />
        }
      >
        {(analytics) => (
          <>
            <Figures analytics={analytics} />
            <Charts key={rangeText} analytics={analytics} />
            <Activity events={analytics.activity} />
          </>
        )}
      </QueryState>
      <Sheet
        visible={exporting}
        title={t('reports.export.title')}
        subtitle={rangeText}
        onClose={() => setExporting(false)}
      >
        <Text color="quiet">{t('reports.export.explained')}</Text>
        <ExportButtons range={range} />
      </Sheet>
    </Screen>
  );
}
