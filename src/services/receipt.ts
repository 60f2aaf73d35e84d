import type { TFunction } from 'i18next';

import { formatYen } from '@/domain/money';
import type { Language, Preferences } from '@/domain/preferences';
import { getReceiptNumber, type ReceiptFormValues } from '@/domain/receipt';
import { calculateSubtotal, type Sale } from '@/domain/sale';
import { formatDate } from '@/i18n/formatDate';

interface Receipt extends ReceiptFormValues {
  sale: Sale;
  shop: Preferences['shop'];
}

const STYLES = `
  @page { margin: 18mm; }
  body { max-width: 150mm; margin: 12mm auto; color: black; font: 11pt/1.6 sans-serif; overflow-wrap: anywhere; }
  p { margin: 0; }
  header { display: flex; justify-content: space-between; align-items: flex-start; }
  h1 { margin: 0; font-size: 24pt; letter-spacing: 0.12em; }
  header div, footer, .number { text-align: right; }
  .recipient { display: flex; gap: 3mm; align-items: baseline; width: 75%; margin: 12mm 0 8mm; border-bottom: 1px solid; white-space: pre; }
  .recipient strong { flex: 1; min-height: 1.6em; font-size: 15pt; white-space: normal; }
  .amount { margin-bottom: 4mm; padding: 4mm; border: 1.5px solid; text-align: center; }
  .amount strong { margin-right: 3mm; font-size: 26pt; }
  table { width: 100%; margin: 10mm 0; border-collapse: collapse; }
  th, td { padding: 2mm 1mm; border-bottom: 1px solid lightgray; text-align: left; }
  tr, footer { break-inside: avoid; }
  .number { white-space: nowrap; }
  thead th { border-bottom-color: black; font-size: 9pt; }
  .summary th { font-weight: normal; text-align: right; }
  footer p { white-space: pre-line; }
  footer strong { font-size: 13pt; }`;

// Ideographic spaces leave room to write the purpose by hand.
const BLANK_PURPOSE = '\u3000'.repeat(12);

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value. */
function html(markup: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw({ raw: markup }, ...values.map((value) => escapeHtml(String(value))));
}

function buildLineTable({ lines, total }: Sale, t: TFunction): string {
  if (lines.length === 0) return '';
  const subtotal = calculateSubtotal(lines);
  const header = html`<tr>
    <th>${t('sale.lines.name')}</th>
    <th class="number">${t('sale.lines.unitPrice')}</th>
    <th class="number">${t('sale.lines.quantity')}</th>
    <th class="number">${t('receipt.document.amount')}</th>
  </tr>`;
  const lineRows = lines.map(
    ({ nameSnapshot, unitPrice, qty }) =>
      html`<tr>
        <td>${nameSnapshot}</td>
        <td class="number">${formatYen(unitPrice)}</td>
        <td class="number">${qty}</td>
        <td class="number">${formatYen(unitPrice * qty)}</td>
      </tr>`,
  );
  const discountAmounts = [
    { label: t('sale.subtotal'), amount: subtotal },
    { label: t('sale.discount'), amount: total - subtotal },
  ];
  const summaryRows = [
    ...(total < subtotal ? discountAmounts : []),
    { label: t('sale.total'), amount: total },
  ].map(
    ({ label, amount }) =>
      html`<tr class="summary">
        <th colspan="3">${label}</th>
        <td class="number">${formatYen(amount)}</td>
      </tr>`,
  );
  const body = [...lineRows, ...summaryRows].join('');
  return `<table><thead>${header}</thead><tbody>${body}</tbody></table>`;
}

/** Returns the document that the receipt's PDF is printed from. */
export function buildReceiptHtml(
  { sale, shop, recipient, purpose }: Receipt,
  t: TFunction,
  language: Language,
): string {
  const heading = html`<header>
      <h1>${t('receipt.title')}</h1>
      <div>
        <p>${t('receipt.document.number', { number: getReceiptNumber(sale.id) })}</p>
        <p>${formatDate(sale.date, 'full', language)}</p>
      </div>
    </header>
    <div class="recipient">
      <span>${t('receipt.document.recipientPrefix')}</span>
      <strong>${recipient}</strong>
      <span>${t('receipt.document.recipientSuffix')}</span>
    </div>
    <p class="amount">
      <strong>${formatYen(sale.total)}</strong>${t('receipt.document.taxIncluded')}
    </p>
    <p>${t('receipt.document.purpose', { purpose: purpose || BLANK_PURPOSE })}</p>
    <p>${t('receipt.document.acknowledgement')}</p>
    <p>
      ${t('receipt.document.payMethod', { payMethod: t(`sale.payMethods.${sale.payMethod}`) })}
    </p>`;
  const phone = shop.phone && t('receipt.document.phone', { phone: shop.phone });
  const footer = html`<footer>
    <p><strong>${shop.name}</strong></p>
    <p>${shop.address}</p>
    <p>${phone}</p>
  </footer>`;

  return `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLES}</style></head>
    <body>${heading}${buildLineTable(sale, t)}${footer}</body></html>`;
}
