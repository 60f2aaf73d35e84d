import { createI18n } from '@/i18n/i18n';
import { buildSaleLine } from '@tests/support/records';

import { buildReceiptHtml } from './receipt';

const SALE = {
  id: '1a2b3c4d-0000-4000-8000-000000000000',
  date: '2027-01-14',
  lines: [buildSaleLine({ unitPrice: 2500, qty: 2 })],
  discount: 500,
  total: 4500,
  payMethod: 'card',
};
const SHOP = { name: 'Salon Aoi', address: '1-2-3 Aoba, Sendai', phone: '022-000-0000' };

function buildHtml(values = {}, language = 'en') {
  const receipt = {
    sale: SALE,
    shop: SHOP,
    recipient: 'Sato Hana',
    purpose: 'hair care',
    ...values,
  };
  return buildReceiptHtml(receipt, createI18n(language).t, language);
}

function extractText(html) {
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

describe('buildReceiptHtml', () => {
  it("prints the shop's name, address and phone", () => {
    expect(extractText(buildHtml())).toContain('Salon Aoi 1-2-3 Aoba, Sendai Tel. 022-000-0000');
  });

  it('prints the lines, the discount and the total', () => {
    expect(extractText(buildHtml())).toContain(
      'Cut ¥2,500 2 ¥5,000 Subtotal ¥5,000 Discount −¥500 Total ¥4,500',
    );
  });

  it('prints a discount only up to the subtotal', () => {
    const sale = { ...SALE, discount: 9000, total: 0 };

    expect(extractText(buildHtml({ sale }))).toContain('Discount −¥5,000 Total ¥0');
  });

  it('follows the Japanese form', () => {
    expect(extractText(buildHtml({ recipient: '佐藤 花', purpose: '施術代' }, 'ja'))).toContain(
      '領収書 No. 1A2B3C4D 2027年1月14日 佐藤 花 様 ¥4,500 税込 但し 施術代 として',
    );
  });

  it('escapes every entered text', () => {
    const text = '<img src="x">&';
    const html = buildHtml({
      sale: { ...SALE, lines: [buildSaleLine({ nameSnapshot: text })] },
      shop: { name: text, address: text, phone: text },
      recipient: text,
      purpose: text,
    });

    expect(html).not.toContain('<img');
    expect(html.match(/&#60;img src=&#34;x&#34;&#62;&#38;/g)).toHaveLength(6);
  });
});
