import { useSelector } from 'react-redux';
import { selectRefused } from '../../store/outbox/slice';
import { CREW } from '../audiences';

const useRefusedCount = () => useSelector(selectRefused).length;

export default [
  {
    name: 'Route',
    roles: CREW,
    path: 'route',
    useBadge: useRefusedCount,
    load: () => import('../../screens/driver/RouteScreen'),
  },
  {
    name: 'StopDetail',
    roles: CREW,
    path: 'stops/:id',
    load: () => import('../../screens/driver/StopDetailScreen'),
  },
  {
    name: 'StopOrder',
    seldom: true,
    roles: CREW,
    path: 'route/order',
    load: () => import('../../screens/driver/StopOrderScreen'),
  },
];
