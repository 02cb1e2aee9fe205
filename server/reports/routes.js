import { later } from '#domain/dates.js';
import { Refusal } from '#domain/refusal.js';
import { lastDays } from '#domain/report-ranges.js';
import { STAFF } from '#domain/roles.js';
import { check } from '#domain/schemas/common.js';
import { DEFAULT_REPORT_DAYS, reportRange } from '#domain/schemas/reports.js';
import { analytics } from './analytics.js';
import { csvStream } from './csv.js';
import { jobsReport } from './jobs-csv.js';
import { paymentsReport } from './payments-csv.js';

/** A range that names no end runs to today, and one that names no start covers the default length. */
function rangeOf({ query }, { today }) {
  const to = query.to ?? later(today, query.from);
  const range = { from: query.from ?? lastDays(DEFAULT_REPORT_DAYS, to).from, to };
  const [fault] = check(reportRange, range).faults ?? [];
  if (fault) throw new Refusal(fault.code, { ...fault, status: 400 });
  return range;
}

export default async function reportRoutes(app) {
  const options = { config: { access: STAFF }, schema: { querystring: reportRange } };

  app.get('/analytics', options, async (request) => {
    const scope = await request.read();
    return analytics(scope, rangeOf(request, scope), request.t);
  });

  for (const [name, report] of Object.entries({ jobs: jobsReport, payments: paymentsReport })) {
    app.get(`/reports/${name}.csv`, options, async (request, reply) => {
      const scope = await request.read();
      const range = rangeOf(request, scope);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}-${range.from}-to-${range.to}.csv"`)
        .header('cache-control', 'no-store')
        .send(csvStream(scope, range, request.t, report));
    });
  }
}
