import dispatch from './dispatch.json';
import documents from './documents.json';
import driver from './driver.json';
import reports from './reports.json';
import settings from './settings.json';
import setup from './setup.json';
import sheets from './sheets.json';

export default { dispatch, documents, driver, reports, settings, setup, sheets };
