// With the tasks' backoff, this is about two days.
const MAX_TRIES = 100;

/** Defines a task that mails what `compose(payload)` gives, and keeps trying while the mail server might take it. */
export function defineMailTask({ tasks, adapters, log }, kind, compose) {
  tasks.define(kind, async (payload, { tries }) => {
    const message = adapters.mailer && (await compose(payload));
    if (!message) return;
    try {
      await adapters.mailer.sendMail(message);
    } catch (error) {
      const isRejected = error.responseCode >= 500 && error.code !== 'EAUTH';
      if (!isRejected && tries < MAX_TRIES) throw error;
      log.warn(`Task ${kind} gave up on its mail: ${error.code} ${error.responseCode ?? ''}`);
    }
  });
}
