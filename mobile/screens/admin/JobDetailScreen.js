import { memo } from 'react';
import { QueryState, Screen, StatusPill } from '../../components/common';
import { ContactButtons } from '../../components/dispatch/ContactButtons';
import { JobFacts } from '../../components/dispatch/detail/JobFacts';
import { JobFooter } from '../../components/dispatch/detail/JobFooter';
import { JobMoney } from '../../components/dispatch/detail/JobMoney';
import { JobNotices } from '../../components/dispatch/detail/JobNotices';
import { JobSite } from '../../components/dispatch/detail/JobSite';
import { JobTerms } from '../../components/dispatch/detail/JobTerms';
import { PaymentPill } from '../../components/dispatch/PaymentPill';
import { useJobActions } from '../../components/dispatch/useJobActions';
import { DocumentList } from '../../components/documents/DocumentList';
import { Timeline } from '../../components/jobs/Timeline';
import { Row, Section, Text, Unhurried } from '../../components/ui';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetJobQuery } from '../../store/endpoints/jobs';

export default function JobDetailScreen({ route }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const query = useGetJobQuery(route.params.id);
  const job = query.currentData;
  const { run, sheet } = useJobActions();
  const part = { job, onAction: run };

  return (
    <Screen
      title={job ? t('dispatch.job.title', { number: job.number }) : t('dispatch.job.loading')}
      subtitle={job?.customerName}
      right={job && <ContactButtons name={job.customerName} phone={job.contactPhone} />}
      footer={job && <JobFooter {...part} />}
      sheet={sheet}
      onRefresh={query.refetch}
    >
      <QueryState query={{ ...query, data: job }}>
        {() => (
          <>
            <Row wrap testID="job-state">
              <StatusPill status={job.status} />
              <PaymentPill state={job.paymentState} />
              <Text variant="heading" style={AT_THE_END}>
                <Text variant="small" color="quiet">{`${t('payment.total')} `}</Text>
                {money(job.totalCents)}
              </Text>
            </Row>
            <Unhurried>
              <JobSections {...part} />
            </Unhurried>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const JobSections = memo(function JobSections(part) {
  const { t } = useTranslation();
  const { job } = part;
  return (
    <>
      <JobNotices {...part} />
      <JobSite {...part} />
      <JobFacts {...part} />
      <JobMoney job={job} />
      <Section title={t('dispatch.job.documents')}>
        <DocumentList job={job} />
      </Section>
      <Section title={t('dispatch.job.timeline')}>
        <Timeline job={job} />
      </Section>
      <JobTerms terms={job.terms} />
    </>
  );
});

const AT_THE_END = { marginLeft: 'auto' };
