import BookingScreen from '../../screens/customer/BookingScreen';
import { CUSTOMER, EVERYONE, STAFF } from '../audiences';

export default [
  { name: 'Booking', roles: [...CUSTOMER, ...STAFF], path: 'book', component: BookingScreen },
  {
    name: 'PayLink',
    roles: EVERYONE,
    path: 'pay/:token',
    load: () => import('../../screens/customer/PayLinkScreen'),
  },
];
