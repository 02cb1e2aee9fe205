import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { addDays } from '#domain/dates.js';
import { splitRange } from '#domain/report-ranges.js';
import { MAX_REPORT_DAYS } from '#domain/schemas/reports.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { shareCsv } from '../../services/csvFile';
import { fetchReport } from '../../store/endpoints/reports';
import { Button, Notice, Stack, Text } from '../ui';

// The business's own first day may be the one before its first day in UTC.
const wholeHistory = ({ createdAt, today }) => ({ from: addDays(createdAt.slice(0, 10), -1), to: today });

/** The jobs and payments exports of `range`. With no range they cover all that the business has ever done. */
export function ExportButtons({ range }) {
  const { business } = useSession();
  const format = useFormat();
  const parts = range ? [range] : splitRange(wholeHistory(business), MAX_REPORT_DAYS);
  return parts.map((part) => (
    <Stack key={part.from} gap="sm">
      {parts.length > 1 && (
        <Text variant="label">{`${format.date(part.from)} – ${format.date(part.to)}`}</Text>
      )}
      <ExportButton report="jobs" range={part} />
      <ExportButton report="payments" range={part} />
    </Stack>
  ));
}

function ExportButton({ report, range }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ busy, failure }, setProgress] = useState({});

  async function share() {
    setProgress({ busy: true });
    const { data, error } = await dispatch(fetchReport(report, range));
    if (error) return setProgress({ failure: error.message });
    try {
      await shareCsv(`${report}-${range.from}-to-${range.to}.csv`, data);
      setProgress({});
    } catch {
      setProgress({ failure: t('reports.export.failed') });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="share"
        title={t(`reports.export.${report}`)}
        busy={busy}
        onPress={share}
      />
      <Notice tone="danger" message={failure} />
    </>
  );
}
