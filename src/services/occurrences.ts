import {
  deleteBlockedTimes,
  findBlockedTime,
  listFollowingBlockedTimes,
  saveBlockedTimes,
} from '@/db/blockedTimeRepository';
import type { Queryable, Transaction } from '@/db/database';
import { listOverlaps } from '@/db/overlapRepository';
import {
  deleteReservations,
  findReservation,
  listFollowingReservations,
  saveReservations,
} from '@/db/reservationRepository';
import { deleteSeriesIfUnreferenced, findSeriesPattern, insertSeries } from '@/db/seriesRepository';
import { AppError } from '@/domain/errors';
import type { RepeatChange } from '@/domain/repeat';
import { isOccupyingStatus, type BlockedTime, type Reservation } from '@/domain/reservation';
import {
  getSharedChanges,
  listBookedFollowing,
  planSeries,
  type Occurrence,
  type OccurrenceDetail,
  type SeriesScope,
} from '@/domain/series';
import type { TimeRange } from '@/domain/time';
import type { Overlap, SlotKind, TimeSlot } from '@/domain/timeSlot';

import type { AppContext } from './appContext';

/** The storage of one kind of occurrence, so that both kinds share the series logic. */
interface OccurrenceRepository<Item extends Occurrence> {
  find(database: Queryable, id: string): Promise<Item | null>;
  listFollowing(database: Queryable, seriesId: string, slot: TimeSlot): Promise<Item[]>;
  save(transaction: Transaction, items: Item[]): Promise<void>;
  delete(transaction: Transaction, ids: string[]): Promise<void>;
}

export const OCCURRENCE_REPOSITORIES: {
  reservation: OccurrenceRepository<Reservation>;
  blockedTime: OccurrenceRepository<BlockedTime>;
} = {
  reservation: {
    find: findReservation,
    listFollowing: listFollowingReservations,
    save: saveReservations,
    delete: deleteReservations,
  },
  blockedTime: {
    find: findBlockedTime,
    listFollowing: listFollowingBlockedTimes,
    save: saveBlockedTimes,
    delete: deleteBlockedTimes,
  },
};

export async function findOccurrenceDetail<Item extends Occurrence>(
  database: Queryable,
  repository: OccurrenceRepository<Item>,
  id: string,
): Promise<OccurrenceDetail<Item> | null> {
  const occurrence = await repository.find(database, id);
  if (!occurrence) return null;
  if (occurrence.seriesId === null) return { occurrence, pattern: null, following: [] };
  return {
    occurrence,
    pattern: await findSeriesPattern(database, occurrence.seriesId),
    following: await repository.listFollowing(database, occurrence.seriesId, occurrence),
  };
}

function listOccurrenceOverlaps(database: Queryable, items: Occurrence[]): Promise<Overlap[]> {
  return listOverlaps(
    database,
    items.filter(({ status }) => status === undefined || isOccupyingStatus(status)),
    items.map(({ id }) => id),
  );
}

export interface SaveOccurrenceRequest<Item> {
  /** Its `seriesId` is ignored. */
  edited: Item;
  /** False makes the save fail if the occurrence was deleted while its form was open. */
  isNew: boolean;
  /** A change to the rule always applies to the following occurrences, whatever `scope` is. */
  repeat: RepeatChange;
  scope: SeriesScope;
}

export interface SaveOccurrenceResult {
  savedCount: number;
  overlaps: Overlap[];
}

/** `addedValues` override the values of `edited` in the occurrences that the rule adds. */
export async function saveOccurrence<Item extends Occurrence>(
  transaction: Transaction,
  repository: OccurrenceRepository<Item>,
  { edited, isNew, repeat, scope }: SaveOccurrenceRequest<Item>,
  { createId, addedValues }: { createId: () => string; addedValues?: Partial<Item> },
): Promise<SaveOccurrenceResult> {
  const detail = await findOccurrenceDetail(transaction, repository, edited.id);
  if (!detail && !isNew) throw new AppError('notFound', `Occurrence ${edited.id} does not exist`);
  const storedSeriesId = detail?.occurrence.seriesId ?? null;

  let seriesId = storedSeriesId;
  let following: Item[] = [];
  if (repeat !== 'unchanged' || scope === 'following') {
    const { series, kept, removed, addedDates } = planSeries(detail, edited.date, repeat);
    if (series === null) {
      seriesId = null;
    } else if (series !== 'stored') {
      seriesId = createId();
      await insertSeries(transaction, seriesId, series);
    }
    const changes = detail && getSharedChanges(detail.occurrence, edited);
    following = [
      ...kept.map((item) => ({ ...item, ...changes })),
      ...addedDates.map((date) => ({ ...edited, ...addedValues, id: createId(), date })),
    ];
    const removedIds = removed.map(({ id }) => id);
    await repository.delete(transaction, removedIds);
  }

  const items = [edited, ...following].map((item) => ({ ...item, seriesId }));
  await repository.save(transaction, items);
  if (storedSeriesId) await deleteSeriesIfUnreferenced(transaction, storedSeriesId);
  return { savedCount: items.length, overlaps: await listOccurrenceOverlaps(transaction, items) };
}

export function saveBlockedTime(
  { database, adapters }: AppContext,
  request: SaveOccurrenceRequest<BlockedTime>,
): Promise<SaveOccurrenceResult> {
  return database.transaction((transaction) =>
    saveOccurrence(transaction, OCCURRENCE_REPOSITORIES.blockedTime, request, {
      createId: () => adapters.cryptography.createUuid(),
    }),
  );
}

export interface OccurrenceKey {
  kind: SlotKind;
  id: string;
}

export function deleteOccurrence(
  { database }: AppContext,
  { kind, id, scope }: OccurrenceKey & { scope: SeriesScope },
): Promise<void> {
  const repository: OccurrenceRepository<Occurrence> = OCCURRENCE_REPOSITORIES[kind];
  return database.transaction(async (transaction) => {
    const detail = await findOccurrenceDetail(transaction, repository, id);
    if (!detail) return;
    const following = scope === 'following' ? listBookedFollowing(detail) : [];
    await repository.delete(transaction, [id, ...following.map((item) => item.id)]);
    const { seriesId } = detail.occurrence;
    if (seriesId) await deleteSeriesIfUnreferenced(transaction, seriesId);
  });
}

/** Changes the time of one occurrence within its day, and returns what it then overlaps. */
export function rescheduleOccurrence(
  { database }: AppContext,
  { kind, id, start, end }: OccurrenceKey & TimeRange,
): Promise<Overlap[]> {
  const repository: OccurrenceRepository<Occurrence> = OCCURRENCE_REPOSITORIES[kind];
  return database.transaction(async (transaction) => {
    const stored = await repository.find(transaction, id);
    if (!stored) throw new AppError('notFound', `Occurrence ${id} of kind ${kind} does not exist`);
    const items = [{ ...stored, start, end }];
    await repository.save(transaction, items);
    return listOccurrenceOverlaps(transaction, items);
  });
}
