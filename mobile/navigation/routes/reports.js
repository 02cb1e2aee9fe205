import { STAFF } from '../audiences';

export default [
  { name: 'Fleet', roles: STAFF, path: 'fleet', load: () => import('../../screens/admin/FleetScreen') },
  {
    name: 'AddContainers',
    roles: STAFF,
    path: 'fleet/add',
    load: () => import('../../screens/admin/AddContainersScreen'),
  },
  {
    name: 'Analytics',
    roles: STAFF,
    path: 'analytics',
    load: () => import('../../screens/admin/AnalyticsScreen'),
  },
];
