import { sql } from 'kysely';

export default async function siteRoutes(app) {
  const open = { config: { access: 'public' } };

  app.get('/health', open, async () => {
    await sql`select 1`.execute(app.db);
    return { ok: true };
  });

  app.get('/openapi.json', open, async () => app.swagger());
}
