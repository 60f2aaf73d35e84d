import type { Customer } from './customer';
import type { LocalDate } from './date';
import type { Preferences } from './preferences';
import { containsTerm } from './search';
import { listProfileTexts, type ProfileText, type SearchLabels } from './searchText';

export type CustomerSort = Preferences['customerSort'];

export interface CustomerFilter {
  /** Normalized words, each of which must occur in the profile or in a chart. */
  terms: string[];
  /** A customer must have every one of these tags. */
  tagIds: string[];
  sort: CustomerSort;
}

/** The text in which `term` was found, and where that text is from. */
export type SearchMatch = { term: string } & (
  ProfileText | { source: 'chart'; date: LocalDate; text: string }
);

export interface CustomerListItem extends Customer {
  /** Null without a search, and when the name and reading account for every term. */
  match: SearchMatch | null;
}

function excludeNameTerms({ name, nameReading }: Customer, terms: string[]): string[] {
  return terms.filter(
    (term) => !containsTerm(name, term) && !containsTerm(nameReading ?? '', term),
  );
}

function findProfileText(
  customer: Customer,
  term: string,
  labels: SearchLabels,
): ProfileText | undefined {
  return listProfileTexts(customer, labels).find(({ text }) => containsTerm(text, term));
}

/** Locates the first term that the name and reading lack. */
export function findProfileMatch(
  customer: Customer,
  terms: string[],
  labels: SearchLabels,
): SearchMatch | null {
  const [term] = excludeNameTerms(customer, terms);
  if (term === undefined) return null;
  const profileText = findProfileText(customer, term, labels);
  return profileText ? { ...profileText, term } : null;
}

export function findTermMissingFromProfile(
  customer: Customer,
  terms: string[],
  labels: SearchLabels,
): string | undefined {
  return excludeNameTerms(customer, terms).find((term) => !findProfileText(customer, term, labels));
}
