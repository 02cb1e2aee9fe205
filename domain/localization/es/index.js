import booking from './booking.js';
import driver from './driver.js';
import input from './input.js';
import mail from './mail.js';
import rules from './rules.js';
import setup from './setup.js';
import terms from './terms.js';

export default { ...terms, refusal: { ...driver, ...booking, ...input, ...mail, ...rules, ...setup } };
