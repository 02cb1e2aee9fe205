/** A "no" with a cause. `code` and `params` pick its sentence, `refusal.<code>`, in the reader's language. */
export class Refusal extends Error {
  constructor(code, { status = 422, field, params, details } = {}) {
    super(code);
    Object.assign(this, { code, status, field, params, details });
  }
}

export const notFound = () => new Refusal('not_found', { status: 404 });

export const conflict = (code, options) => new Refusal(code, { ...options, status: 409 });

export const refusalText = (t, { code, params }) => t(`refusal.${code}`, params);
