import BookingScreen from '../../screens/customer/BookingScreen';
import { CUSTOMER, EVERYONE, STAFF } from '../audiences';

// Since iOS 26 a swipe from anywhere goes back, which would take over a pin dragged to the right.
const options = { fullScreenGestureEnabled: false };

export default [
  { name: 'Booking', roles: [...CUSTOMER, ...STAFF], path: 'book', component: BookingScreen, options },
  {
    name: 'PayLink',
    seldom: true,
    roles: EVERYONE,
    path: 'pay/:token',
    load: () => import('../../screens/customer/PayLinkScreen'),
    options,
  },
];
