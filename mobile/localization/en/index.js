import auth from './auth.json';
import booking from './booking.json';
import calendar from './calendar.json';
import common from './common.json';
import map from './map.json';
import notifications from './notifications.json';
import orders from './orders.json';
import payment from './payment.json';

export default {
  auth,
  booking,
  calendar,
  common,
  map,
  notifications,
  orders,
  payment,
};
