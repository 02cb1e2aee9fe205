import { formatMoney } from '#domain/money.js';
import { html } from '../mail/html.js';

// Tables and borders only: mail readers ignore flexbox, and printers drop backgrounds.
// prettier-ignore
const STYLE = html`<style>
  @page { margin: 0.6in; }
  body { margin: 0; color: #17211d; background: #fff; font: 14px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  .page { max-width: 720px; margin: 0 auto; padding: 20px 12px; border-top: 6px solid #047857; overflow-wrap: anywhere; }
  table { width: 100%; margin-bottom: 24px; border-collapse: collapse; }
  td, th { padding: 0; text-align: left; vertical-align: top; }
  tr, .photo { break-inside: avoid; }
  h1 { margin: 0; color: #047857; font-size: 28px; line-height: 1.15; }
  .name { font-size: 18px; font-weight: 700; }
  .quiet { color: #4f6470; }
  .caption { color: #4f6470; font-size: 11px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .half { width: 50%; padding-right: 16px; }
  .end { text-align: right; }
  .money { padding-left: 20px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .stamp { display: inline-block; margin-top: 8px; padding: 2px 12px; border: 2px solid; border-radius: 6px; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  .paid { color: #047857; }
  .due { color: #8a4b00; }
  .void { color: #b42318; font-size: 22px; }
  .refunded { color: #4f6470; }
  .note { margin: 0 0 16px; padding: 8px 12px; border: 1px solid; border-radius: 6px; color: #8a4b00; font-weight: 600; }
  .facts td { padding-bottom: 3px; }
  .facts .quiet { padding-right: 16px; white-space: nowrap; }
  .lines { margin-bottom: 10px; }
  .lines th { padding-bottom: 6px; border-bottom: 2px solid #17211d; }
  .lines td { padding-top: 10px; padding-bottom: 10px; border-bottom: 1px solid #d9e7df; }
  .sums { max-width: 320px; margin: 0 0 10px auto; }
  .sums td { padding-top: 4px; padding-bottom: 4px; }
  .strong td { border-top: 1px solid #17211d; font-size: 17px; font-weight: 700; }
  .photo img { max-width: 100%; max-height: 300px; margin-top: 6px; border-radius: 6px; }
  .thanks { margin-top: 32px; color: #4f6470; }
</style>`;

const party = ({ heading, name, details }) => html`
  ${heading && html`<div class="caption">${heading}</div>`}
  <div class="name">${name}</div>
  ${details.map((detail) => html`<div class="quiet">${detail}</div>`)}
`;

const amountRow = ({ label, cents, strong }) => html`
  <tr class="${strong && 'strong'}">
    <td>${label}</td>
    <td class="money">${formatMoney(cents)}</td>
  </tr>
`;

const factRow = ({ label, value }) => html`
  <tr>
    <td class="quiet">${label}</td>
    <td class="end">${value}</td>
  </tr>
`;

const sums = (rows) =>
  rows.length > 0 &&
  html`<table class="sums">
    ${rows.map(amountRow)}
  </table>`;

const heading = ({ business, title, number, stamp }) => html`
  <table role="presentation">
    <tr>
      <td class="half">${party(business)}</td>
      <td class="end">
        <h1>${title}</h1>
        <div class="name">${number}</div>
        ${stamp && html`<div class="stamp ${stamp.code}">${stamp.label}</div>`}
      </td>
    </tr>
  </table>
`;

const figure = ({ caption }, source) => html`
  <div class="photo">
    <div class="caption">${caption}</div>
    <img src="${source}" alt="${caption}" />
  </div>
`;

/** A document as one page, for print and for mail. `photoSource` is the address of its photo, if it has one. */
export function documentPage(document, t, photoSource) {
  const { fileName, notes, customer, facts, lines, totals, standing, photo } = document;
  return String(
    html`<!doctype html>
      <html lang="${t.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${fileName}</title>
          ${STYLE}
        </head>
        <body>
          <div class="page">
            ${heading(document)} ${notes.map((note) => html`<p class="note">${note}</p>`)}
            <table role="presentation">
              <tr>
                <td class="half">${customer && party(customer)}</td>
                <td>
                  <table class="facts">
                    ${facts.map(factRow)}
                  </table>
                </td>
              </tr>
            </table>
            <table class="lines">
              <tr>
                <th class="caption">${t('document.description')}</th>
                <th class="caption money">${t('document.amount')}</th>
              </tr>
              ${lines.map(amountRow)}
            </table>
            ${sums(totals)} ${sums(standing)} ${photo && figure(photo, photoSource)}
            <p class="thanks">${t('document.thanks')}</p>
          </div>
        </body>
      </html>`,
  );
}

/** The same, for mail readers that show no HTML. */
export function documentText(document) {
  const { title, number, stamp, notes, business, customer, facts, lines, totals, standing } = document;
  const amounts = (rows) => rows.map(({ label, cents }) => `${label}: ${formatMoney(cents)}`);
  return [
    [`${title} ${number}`, stamp?.label, ...notes],
    [business.name, ...business.details],
    [`${customer.heading}: ${customer.name}`, ...facts.map(({ label, value }) => `${label}: ${value}`)],
    amounts(lines),
    amounts([...totals, ...standing]),
  ]
    .map((block) => block.filter(Boolean).join('\n'))
    .join('\n\n');
}
