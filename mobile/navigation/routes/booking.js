import BookingScreen from '../../screens/customer/BookingScreen';
import { CUSTOMER, STAFF } from '../audiences';

export default [{ name: 'Booking', roles: [...CUSTOMER, ...STAFF], path: 'book', component: BookingScreen }];
