import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'users', {
    id: 'text key',
    name: 'text',
    phone: 'text? unique',
    email: 'text? unique',
    language: 'text = "en"',
    pushToken: 'text?',
    notifyJobs: 'int = 1',
    notifyPayments: 'int = 1',
    notifyReminders: 'int = 1',
    createdAt: 'text',
    deletedAt: 'text?',
  });
  await createTable(db, 'sessions', { tokenHash: 'text key', userId: 'text > users', lastUsedAt: 'text' });
  await createIndex(db, 'sessions', 'user', ['userId']);
  await createTable(db, 'signInCodes', {
    contact: 'text key',
    codeHash: 'text',
    tries: 'int = 0',
    expiresAt: 'text',
  });

  await createTable(db, 'businesses', {
    id: 'text key',
    name: 'text',
    timezone: 'text',
    currency: 'text = "USD"',
    taxRatePct: 'real',
    joinCode: 'text unique',
    phone: 'text?',
    email: 'text?',
    address: 'text?',
    minLeadHours: 'int = 24',
    maxRentalDays: 'int = 30',
    bookingWindowDays: 'int = 90',
    cancelFreeHours: 'int = 24',
    lateCancelFeeCents: 'cents = 5000',
    dayStart: 'text = "07:00"',
    dayEnd: 'text = "17:00"',
    closedWeekdays: 'text = "[]"',
    holidays: 'text = "[]"',
    maxStopsPerDay: 'int?',
    terms: 'text = ""',
    bannedItems: 'text = ""',
    lastJobNumber: 'int = 1000',
    lastInvoiceNumber: 'int = 0',
    lastCreditNumber: 'int = 0',
    createdAt: 'text',
    closedAt: 'text?',
  });
  await createTable(
    db,
    'memberships',
    {
      userId: 'text > users',
      businessId: 'text > businesses',
      role: 'text',
      status: 'text = "active"',
      inviteCode: 'text?',
      createdAt: 'text',
    },
    ['userId', 'businessId'],
  );
  await createIndex(db, 'memberships', 'role', ['businessId', 'role']);
  await createTable(db, 'invites', {
    code: 'text key',
    businessId: 'text > businesses',
    role: 'text',
    createdAt: 'text',
    createdBy: 'text > users',
    expiresAt: 'text',
    usedAt: 'text?',
  });
  await createIndex(db, 'invites', 'business', ['businessId', 'expiresAt']);

  // A business's own record of a person. One who books for themselves has their user id as its id.
  // One entered by staff has an id of its own, and a userId only while it is linked to an account.
  await createTable(
    db,
    'customers',
    {
      businessId: 'text > businesses',
      id: 'text',
      userId: 'text? > users',
      name: 'text',
      phone: 'text?',
      email: 'text?',
      taxExempt: 'int = 0',
      linkBlocked: 'int = 0',
      searchText: 'text',
      createdAt: 'text',
    },
    ['businessId', 'id'],
  );
  await createIndex(db, 'customers', 'user', ['userId', 'businessId']);
  await createIndex(db, 'customers', 'phone', ['businessId', 'phone']);
  await createIndex(db, 'customers', 'email', ['businessId', 'email']);
}
