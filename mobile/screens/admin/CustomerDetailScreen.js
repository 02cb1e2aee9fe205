import { EmptyState, QueryState, Screen } from '../../components/common';
import { ContactButtons } from '../../components/dispatch/ContactButtons';
import { CustomerProfile } from '../../components/dispatch/CustomerProfile';
import { JobList } from '../../components/dispatch/JobList';
import { Button, Section } from '../../components/ui';
import { useTranslation } from '../../localization/useTranslation';
import { useGetCustomerQuery } from '../../store/endpoints/customers';
import { useListJobsInfiniteQuery } from '../../store/endpoints/jobs';

export default function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useGetCustomerQuery(id);
  const jobs = useListJobsInfiniteQuery({ customerId: id });
  const customer = query.currentData;
  const lastJob = jobs.currentData?.pages[0].items[0];

  if (!customer) {
    return (
      <Screen title={t('dispatch.customers.one')}>
        <QueryState query={{ ...query, data: undefined }} />
      </Screen>
    );
  }

  const book = lastJob ? (
    <Button
      icon="copy"
      title={t('dispatch.action.again')}
      onPress={() => navigation.navigate('Booking', { fromJobId: lastJob.id })}
    />
  ) : (
    <Button
      icon="plus"
      title={t('dispatch.jobs.new')}
      onPress={() => navigation.navigate('Booking', { customerId: id })}
    />
  );
  return (
    <Screen
      scroll={false}
      title={customer.name}
      right={<ContactButtons name={customer.name} phone={customer.phone ?? lastJob?.contactPhone} />}
      footer={book}
    >
      <JobList
        query={jobs}
        header={
          <>
            <CustomerProfile
              customer={customer}
              onUnlinked={(record) => navigation.setParams({ id: record.id })}
            />
            <Section title={t('common.tabs.Jobs')} />
          </>
        }
        empty={<EmptyState icon="clipboard" title={t('dispatch.customers.noJobs')} />}
      />
    </Screen>
  );
}
