import { formatInteger } from './money';
import type { Language } from './preferences';

export const AXIS_SECTION_COUNT = 2;

const MIN_AXIS_STEP = 500;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round axis maximum that is at least `maxTotal`. */
export function getAxisMaximum(maxTotal: number): number {
  const minStep = Math.max(maxTotal / AXIS_SECTION_COUNT, MIN_AXIS_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep)) * AXIS_SECTION_COUNT;
}

// Hermes on iOS has no compact number notation.
const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
};

/** Formats 80000 as `80k` or `8万`. */
export function formatAxisAmount(amount: number, language: Language): string {
  const unit = COMPACT_UNITS[language].find(({ size }) => amount >= size);
  return unit ? `${amount / unit.size}${unit.suffix}` : formatInteger(amount);
}
