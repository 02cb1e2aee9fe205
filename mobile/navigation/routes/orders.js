import { CUSTOMER, MEMBERS, STAFF } from '../audiences';

export default [
  {
    name: 'Orders',
    roles: CUSTOMER,
    path: 'orders',
    load: () => import('../../screens/customer/OrdersScreen'),
  },
  {
    name: 'OrderTracking',
    roles: CUSTOMER,
    path: 'orders/:id',
    load: () => import('../../screens/customer/OrderTrackingScreen'),
  },
  {
    name: 'Notifications',
    roles: MEMBERS,
    path: 'notifications',
    load: () => import('../../screens/shared/NotificationsScreen'),
  },
  {
    name: 'Document',
    roles: [...STAFF, ...CUSTOMER],
    path: 'documents/:id',
    load: () => import('../../screens/shared/DocumentScreen'),
  },
];
