import { SIGNED_IN, STAFF } from '../audiences';

export default [
  {
    name: 'BusinessSetup',
    seldom: true,
    roles: SIGNED_IN,
    path: 'new-business',
    load: () => import('../../screens/admin/BusinessSetupScreen'),
  },
  { name: 'Pricing', roles: STAFF, path: 'pricing', load: () => import('../../screens/admin/PricingScreen') },
  {
    name: 'ShareCode',
    seldom: true,
    roles: STAFF,
    path: 'share',
    load: () => import('../../screens/admin/ShareCodeScreen'),
  },
  { name: 'Drivers', roles: STAFF, path: 'drivers', load: () => import('../../screens/admin/DriversScreen') },
  {
    name: 'Settings',
    roles: SIGNED_IN,
    path: 'settings',
    load: () => import('../../screens/settings/SettingsScreen'),
  },
];
