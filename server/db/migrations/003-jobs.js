import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';

const ofJob = { id: 'text key', businessId: 'text > businesses', jobId: 'text > jobs' };

export async function up(db) {
  await createTable(db, 'photos', {
    id: 'text key',
    businessId: 'text > businesses',
    uploaderId: 'text > users',
    jobId: 'text?',
    createdAt: 'text',
  });
  await createTable(db, 'cards', {
    id: 'text key',
    businessId: 'text > businesses',
    enteredBy: 'text? > users',
    providerToken: 'text',
    brand: 'text',
    last4: 'text',
    expMonth: 'int',
    expYear: 'int',
    test: 'int = 0',
    createdAt: 'text',
  });
  await createIndex(db, 'cards', 'owner', ['enteredBy', 'businessId']);

  await createTable(db, 'jobs', {
    id: 'text key',
    businessId: 'text > businesses',
    number: 'int',
    version: 'int = 0',
    status: 'text',
    state: 'text',
    customerId: 'text',
    customerName: 'text',
    contactPhone: 'text',
    sizeId: 'text > sizes',
    sizeLabel: 'text',
    wasteTypeId: 'text > wasteTypes',
    wasteTypeName: 'text',
    containerId: 'text? > containers',
    driverId: 'text? > users',
    zoneId: 'text? > zones',
    address: 'text',
    zip: 'text',
    lat: 'real',
    lng: 'real',
    pinSource: 'text',
    pinFar: 'int = 0',
    instructions: 'text',
    dropDate: 'text',
    pickupDate: 'text',
    rentalDays: 'int',
    pickupRequestedDate: 'text?',
    deliveredDate: 'text?',
    pickedUpDate: 'text?',
    nextStopDate: 'text?',
    stopOrder: 'int?',
    swapOfId: 'text? > jobs',
    swapDate: 'text?',
    pounds: 'int?',
    weightPending: 'int = 0',
    lateDaysWaived: 'int = 0',
    stranded: 'int = 0',
    declineReason: 'text?',
    prices: 'text',
    discounts: 'text = "[]"',
    terms: 'text?',
    freeCancelUntil: 'text',
    cardId: 'text? > cards',
    payBy: 'text?',
    acceptingBy: 'text?',
    quoteCents: 'cents',
    overageCents: 'cents = 0',
    lateCents: 'cents = 0',
    feesCents: 'cents = 0',
    finalCents: 'cents?',
    totalCents: 'cents',
    paidCents: 'cents = 0',
    balanceCents: 'cents = 0',
    balanceSince: 'text?',
    paymentState: 'text',
    searchText: 'text',
    bookedBy: 'text > users',
    bookedDate: 'text',
    createdAt: 'text',
    updatedAt: 'text',
  });
  await createIndex(db, 'jobs', 'number', ['businessId', 'number'], { unique: true });
  await createIndex(db, 'jobs', 'state', ['businessId', 'state', 'number']);
  await createIndex(db, 'jobs', 'customer', ['businessId', 'customerId', 'number']);
  await createIndex(db, 'jobs', 'driver', ['businessId', 'driverId', 'state', 'number']);
  await createIndex(db, 'jobs', 'zone', ['businessId', 'zoneId', 'state', 'number']);
  await createIndex(db, 'jobs', 'booked', ['businessId', 'bookedDate', 'number']);
  await createIndex(db, 'jobs', 'picked_up', ['businessId', 'pickedUpDate', 'deliveredDate']);
  await createIndex(db, 'jobs', 'dates', ['businessId', 'pickupDate', 'dropDate', 'number']);
  await createIndex(db, 'jobs', 'length', ['businessId', 'rentalDays']);
  await createIndex(db, 'jobs', 'swap', ['swapOfId'], { where: sql`"swapOfId" is not null` });
  await createIndex(db, 'jobs', 'holding', ['businessId', 'sizeId'], {
    where: sql`("state" = 'open' or "stranded" = 1)`,
  });
  await createIndex(db, 'jobs', 'unsettled', ['businessId', 'number'], { where: sql`"balanceCents" <> 0` });
  await createIndex(db, 'jobs', 'weight_pending', ['businessId'], { where: sql`"weightPending" = 1` });

  await createTable(db, 'jobEvents', {
    ...ofJob,
    position: 'int',
    kind: 'text',
    actorId: 'text? > users',
    fromStatus: 'text?',
    toStatus: 'text',
    params: 'text?',
    note: 'text?',
    photoId: 'text? > photos',
    at: 'text',
  });
  await createIndex(db, 'jobEvents', 'job', ['jobId', 'position'], { unique: true });
  await createIndex(db, 'jobEvents', 'recent', ['businessId', 'at']);

  await createTable(db, 'alerts', {
    ...ofJob,
    kind: 'text',
    reason: 'text?',
    note: 'text?',
    at: 'text',
    resolvedAt: 'text?',
  });
  await createIndex(db, 'alerts', 'job', ['jobId']);
  await createIndex(db, 'alerts', 'open', ['businessId'], { where: sql`"resolvedAt" is null` });

  await createTable(db, 'fees', {
    ...ofJob,
    label: 'text',
    cents: 'cents',
    state: 'text',
    note: 'text?',
    photoId: 'text? > photos',
    at: 'text',
  });
  await createIndex(db, 'fees', 'job', ['jobId']);
  await createIndex(db, 'fees', 'state', ['businessId', 'state']);

  // An invoice, or with an invoiceId a credit note on it. Only state and paidCents ever change.
  await createTable(db, 'invoices', {
    ...ofJob,
    position: 'int',
    invoiceId: 'text? > invoices',
    number: 'text',
    purpose: 'text',
    parties: 'text',
    lines: 'text',
    subtotalCents: 'cents',
    taxCents: 'cents',
    totalCents: 'cents',
    paidCents: 'cents = 0',
    state: 'text',
    photoId: 'text? > photos',
    issuedDate: 'text',
    issuedAt: 'text',
  });
  await createIndex(db, 'invoices', 'job', ['jobId', 'position']);
  await createIndex(db, 'invoices', 'number', ['businessId', 'number'], { unique: true });

  // step is the provider call still to be made. paidDate is set once money has moved, and only then.
  await createTable(db, 'payments', {
    ...ofJob,
    position: 'int',
    kind: 'text',
    method: 'text',
    state: 'text',
    step: 'text?',
    amountCents: 'cents',
    taxCents: 'cents = 0',
    invoiceId: 'text? > invoices',
    refundOfId: 'text? > payments',
    cardId: 'text? > cards',
    payerId: 'text?',
    brand: 'text?',
    last4: 'text?',
    test: 'int = 0',
    providerPaymentId: 'text?',
    paidDate: 'text?',
    at: 'text',
  });
  await createIndex(db, 'payments', 'job', ['jobId', 'position']);
  await createIndex(db, 'payments', 'moved', ['businessId', 'paidDate', 'kind', 'amountCents', 'taxCents']);
}
