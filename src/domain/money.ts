export const MAX_PRICE = 9_999_999;

/** Parses whole yen as typed (`5000`, `５０００`, `5,000`, `¥5000`, `5000円`), else returns undefined. */
export function parseYen(text: string): number | undefined {
  const match = /^[¥\\]?\s*(\d{1,3}(?:,\d{3})+|\d+)\s*円?$/.exec(text.normalize('NFKC').trim());
  return match?.[1] === undefined ? undefined : Number(match[1].replaceAll(',', ''));
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amount: number): string {
  return `${amount < 0 ? '−' : ''}¥${formatInteger(Math.abs(amount))}`;
}
