import { z } from 'zod';
import { parseEmail, parsePhone } from '../contact.js';
import { MAX_PRICE_CENTS, parseDollars } from '../money.js';
import { Refusal } from '../refusal.js';

export const LIMITS = { name: 120, address: 300, instructions: 500, note: 2000, page: 200 };

/** Options for `.refine()` that name the sentence `refusal.<code>`. */
export const because = (code, { path, params } = {}) => ({ path, params: { code, params } });

/** Typed text, read by a parser that throws a Refusal. */
export const parsedBy = (parse, max = LIMITS.address) =>
  z
    .string()
    .max(max)
    .transform((typed, context) => {
      try {
        return parse(typed);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        context.addIssue({ code: 'custom', params: { code: error.code, params: error.params } });
        return z.NEVER;
      }
    });

// PostgreSQL stores no NUL, and no other control character but tab and newline is meant as text.
const dropControls = (typed) => typed.replace(/[^\P{Cc}\n\t]/gu, '');

export const text = (max) => z.string().overwrite(dropControls).trim().max(max);

export const line = (max) =>
  z
    .string()
    .overwrite((typed) => dropControls(typed).replace(/\s+/g, ' '))
    .trim()
    .min(1)
    .max(max);

export const name = line(LIMITS.name);
export const note = text(LIMITS.note);
export const id = z.string().regex(/^[\w-]{1,64}$/);
export const day = z.iso.date().refine((value) => /^2[01]/.test(value), because('date_invalid'));
export const instant = z.iso.datetime({ offset: true }).transform((value) => new Date(value).toISOString());
export const cents = z.int().min(0).max(MAX_PRICE_CENTS);
export const dollars = parsedBy(parseDollars);
export const phone = parsedBy(parsePhone);
export const email = parsedBy(parseEmail);
export const flag = z.enum(['true', 'false']).transform((value) => value === 'true');
export const idParams = z.object({ id });
export const pageSize = z.coerce.number().int().min(1).max(LIMITS.page).default(50);

export const taxRatePct = z
  .number()
  .min(0)
  .max(100)
  .refine((rate) => Number(rate.toFixed(4)) === rate, because('rate_decimals'));

export const inOrder = [
  ({ from, to }) => !from || !to || from <= to,
  because('range_backwards', { path: ['to'] }),
];

function explain(issue) {
  const kind = issue.origin === 'string' ? 'text' : issue.origin === 'array' ? 'list' : 'number';
  switch (issue.code) {
    case 'custom':
      return issue.params ?? { code: 'value_invalid' };
    case 'too_big':
      return { code: `${kind}_too_big`, params: { max: Number(issue.maximum) } };
    case 'too_small':
      return kind === 'number'
        ? {
            code: issue.inclusive ? 'number_too_small' : 'number_not_above',
            params: { min: Number(issue.minimum) },
          }
        : { code: 'required' };
    case 'invalid_value':
      return { code: 'choice_invalid', params: { choices: issue.values.join(', ') } };
    case 'invalid_format':
      return { code: issue.format === 'date' ? 'date_invalid' : 'value_invalid' };
    case 'invalid_type':
      if (issue.input == null) return { code: 'required' };
      return { code: { int: 'whole_number', number: 'number_invalid' }[issue.expected] ?? 'value_invalid' };
    default:
      return { code: 'value_invalid' };
  }
}

/** Checks input for a form or a route. Gives `{value}`, or `{faults}`: each `{field, code, params}`. */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  return {
    faults: result.error.issues.map((issue) => ({
      field: issue.path.join('.') || undefined,
      ...explain(issue),
    })),
  };
}
