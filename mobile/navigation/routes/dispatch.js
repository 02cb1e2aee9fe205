import { useGetHomeQuery } from '../../store/endpoints/home';
import { STAFF } from '../audiences';

const useNewRequests = () => useGetHomeQuery().data?.counts.new;

export default [
  { name: 'Home', path: 'home', load: () => import('../../screens/admin/HomeScreen') },
  {
    name: 'Jobs',
    path: 'jobs',
    useBadge: useNewRequests,
    load: () => import('../../screens/admin/JobsScreen'),
  },
  { name: 'JobDetail', path: 'jobs/:id', load: () => import('../../screens/admin/JobDetailScreen') },
  { name: 'Customers', path: 'customers', load: () => import('../../screens/admin/CustomersScreen') },
  {
    name: 'CustomerDetail',
    path: 'customers/:id',
    load: () => import('../../screens/admin/CustomerDetailScreen'),
  },
].map((route) => ({ ...route, roles: STAFF }));
