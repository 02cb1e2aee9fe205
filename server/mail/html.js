import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function write(value) {
  if (Array.isArray(value)) return value.map(write).join('');
  if (value instanceof Markup) return value.text;
  return value == null || value === false ? '' : escapeHtml(value);
}

/** A template whose every value is escaped, unless it is itself such a template. Lists are joined. */
export const html = (parts, ...values) => new Markup(String.raw({ raw: parts }, ...values.map(write)));
