import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { localProvider } from '../billing/local-provider.js';
import { SetupError } from '../settings.js';

async function loadModule(setting, file, functions) {
  const loaded = await import(pathToFileURL(path.resolve(file))).catch((error) => {
    throw new SetupError(`${setting} names ${file}, which could not be loaded: ${error.message}`);
  });
  const adapter = loaded.default ?? loaded;
  const missing = functions.filter((name) => typeof adapter[name] !== 'function');
  if (missing.length > 0) throw new SetupError(`${setting} (${file}) must export ${missing.join(', ')}.`);
  return adapter;
}

export function loadProvider({ paymentModule, isPublic }) {
  if (paymentModule === 'local' || (!paymentModule && !isPublic)) return localProvider;
  if (!paymentModule) return null;
  return loadModule('PAYMENT_MODULE', paymentModule, ['tokenize', 'authorize', 'capture', 'refund']);
}

async function loadMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  if (!mailFrom) throw new SetupError('MAIL_FROM is needed with SMTP_URL: the address that mail comes from.');
  const { createTransport } = await import('nodemailer');
  return createTransport(smtpUrl, { from: mailFrom });
}

const optionalModule = (setting, file, functions) =>
  file && file !== 'local' ? loadModule(setting, file, functions) : null;

/** What reaches outside the server. Each is null where the operator has set none up. */
export async function loadAdapters(settings) {
  return {
    provider: await loadProvider(settings),
    mailer: await loadMailer(settings),
    sms: await optionalModule('SMS_MODULE', settings.smsModule, ['send']),
    push: await optionalModule('PUSH_MODULE', settings.pushModule, ['notify']),
    print: (line) => process.stdout.write(`${line}\n`),
  };
}
