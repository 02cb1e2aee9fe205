const LOOK_OF_CATEGORY = {
  jobs: { icon: 'dumpster', tone: 'info' },
  payments: { icon: 'credit-card', tone: 'success' },
  reminders: { icon: 'clock', tone: 'warning' },
};

const TROUBLE = /failed|declined|cancelled|problem|conflict|stranded|due/;

/** The icon and tone of a notice, in the list and on its banner. */
export const noticeLook = ({ category, kind }) => ({
  ...LOOK_OF_CATEGORY[category],
  ...(TROUBLE.test(kind) && { tone: 'danger' }),
});
