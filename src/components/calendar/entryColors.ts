import type { ReservationStatus } from '@/domain/reservation';
import type { ScheduleEntry } from '@/domain/schedule';
import type { ColorToken } from '@/theme/colors';

type EntryColors = Record<'bar' | 'fill' | 'title' | 'detail', ColorToken>;

const ENTRY_COLORS: Record<ReservationStatus | 'blockedTime', EntryColors> = {
  booked: { bar: 'accent', fill: 'accentTint', title: 'text', detail: 'accentText' },
  completed: { bar: 'success', fill: 'successTint', title: 'text', detail: 'success' },
  cancelled: { bar: 'border', fill: 'inset', title: 'muted', detail: 'muted' },
  noshow: { bar: 'danger', fill: 'inset', title: 'muted', detail: 'muted' },
  blockedTime: { bar: 'purple', fill: 'purpleTint', title: 'text', detail: 'purple' },
};

export function getEntryColors(entry: ScheduleEntry): EntryColors {
  return ENTRY_COLORS[entry.kind === 'reservation' ? entry.status : entry.kind];
}
