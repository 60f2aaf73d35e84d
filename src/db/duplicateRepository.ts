import { sql } from 'drizzle-orm';

import { DUPLICATE_MATCHES, type DuplicatePair } from '@/domain/customerMerge';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';

import { listCustomersByIds } from './customerRepository';
import type { Queryable } from './database';
import { customers, customerSearch } from './schema/customers';

// Each cross join fixes the join order: pairs then stream from the indexes in a stable order, and
// the query stops at the end of the page without pairing every customer.

const SAME_NAME_PAIRS = sql`
  select one.customer_id as first_id, other.customer_id as second_id, 'name' as basis
  from (select name from ${customerSearch} group by name having count(*) > 1) as shared
  cross join ${customerSearch} as one on one.name = shared.name
  cross join ${customerSearch} as other on other.name = shared.name and other.rowid > one.rowid`;

/** One name was typed in kana, as happens when a reservation is taken by phone. */
const NAME_AS_READING_PAIRS = sql`
  select one.customer_id, other.customer_id, 'nameAsReading'
  from ${customerSearch} as one
  cross join ${customerSearch} as other on other.name = one.reading and other.name <> one.name
  where one.reading <> '' and (one.name <> other.reading or one.rowid < other.rowid)`;

/** The names differ in their kanji, such as 斉藤 and 齋藤. */
const SAME_READING_PAIRS = sql`
  select one.customer_id, other.customer_id, 'reading'
  from (
    select reading from ${customerSearch} where reading <> '' group by reading having count(*) > 1
  ) as shared
  cross join ${customerSearch} as one on one.reading = shared.reading
  cross join ${customerSearch} as other on other.reading = shared.reading and other.rowid > one.rowid
  where one.name <> other.name and shared.reading not in (one.name, other.name)`;

function stripPhoneSeparators(column: string) {
  return sql.raw(`replace(replace(${column}, '-', ''), ' ', '')`);
}

/** Null when either birthday is missing. A birthday without a year matches by month and day. */
const IS_SAME_BIRTHDAY = sql`
  first.birthday like replace(second.birthday, '--', '%-')
  or second.birthday like replace(first.birthday, '--', '%-')`;

/** The ids, then one flag for each of DUPLICATE_MATCHES. */
type PairRow = [firstId: string, secondId: string, ...flags: (number | null)[]];

/**
 * Returns a page of customers who may be the same person: those with the same name, and those with
 * the same reading and a shared phone, email or birthday. Different birthdays exclude a pair.
 */
export async function listDuplicatePairs(
  database: Queryable,
  offset: number,
): Promise<Page<DuplicatePair>> {
  const rows = await database.values<PairRow>(sql`
    select
      first_id,
      second_id,
      basis = 'name',
      basis <> 'name',
      ${stripPhoneSeparators('first.phone')} = ${stripPhoneSeparators('second.phone')} as is_same_phone,
      lower(first.email) = lower(second.email) as is_same_email,
      (${IS_SAME_BIRTHDAY}) as is_same_birthday
    from (${SAME_NAME_PAIRS} union all ${NAME_AS_READING_PAIRS} union all ${SAME_READING_PAIRS})
    cross join ${customers} as first on first.id = first_id
    cross join ${customers} as second on second.id = second_id
    where is_same_birthday is not false
      and (basis <> 'reading' or is_same_phone or is_same_email or is_same_birthday)
    limit ${PAGE_QUERY_LIMIT} offset ${offset}`);

  const customerIds = rows.flatMap(([firstId, secondId]) => [firstId, secondId]);
  const pairedCustomers = await listCustomersByIds(database, customerIds);
  const customersById = new Map(pairedCustomers.map((customer) => [customer.id, customer]));
  const pairs = rows.flatMap(([firstId, secondId, ...flags]) => {
    const first = customersById.get(firstId);
    const second = customersById.get(secondId);
    const matches = DUPLICATE_MATCHES.filter((_, index) => flags[index] === 1);
    return first && second ? [{ id: `${firstId} ${secondId}`, first, second, matches }] : [];
  });
  return buildPage(pairs, offset);
}
