import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'tasks', {
    key: 'text key',
    kind: 'text',
    payload: 'text',
    dueAt: 'text',
    tries: 'int = 0',
  });
  await createIndex(db, 'tasks', 'due', ['dueAt']);

  await createTable(
    db,
    'idempotency',
    { userId: 'text', key: 'text', fingerprint: 'text', outcome: 'text', reply: 'text?', createdAt: 'text' },
    ['userId', 'key'],
  );
  await createIndex(db, 'idempotency', 'age', ['createdAt']);

  await createTable(db, 'attempts', { key: 'text key', count: 'int', resetAt: 'text' });
}
