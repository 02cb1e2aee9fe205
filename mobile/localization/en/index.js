import auth from './auth.json';
import booking from './booking.json';
import calendar from './calendar.json';
import common from './common.json';
import dispatch from './dispatch.json';
import documents from './documents.json';
import driver from './driver.json';
import map from './map.json';
import notifications from './notifications.json';
import orders from './orders.json';
import payment from './payment.json';
import reports from './reports.json';
import settings from './settings.json';
import setup from './setup.json';
import sheets from './sheets.json';

export default {
  auth,
  booking,
  calendar,
  common,
  dispatch,
  documents,
  driver,
  map,
  notifications,
  orders,
  payment,
  reports,
  settings,
  setup,
  sheets,
};
