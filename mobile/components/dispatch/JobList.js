import { useCallback } from 'react';
import { useSession } from '../../hooks';
import { JobCard } from '../cards/JobCard';
import { List } from '../common/List';
import { useJobActions } from './useJobActions';

/** Pages of job cards, with the sheets that their buttons open. Other props go to the List. */
export function JobList({ collecting, ...list }) {
  const { today } = useSession().business;
  const { run, sheet } = useJobActions();
  const renderItem = useCallback(
    ({ item }) => <JobCard job={item} today={today} collecting={collecting} onAction={run} />,
    [collecting, run, today],
  );
  return (
    <>
      <List renderItem={renderItem} {...list} />
      {sheet}
    </>
  );
}
