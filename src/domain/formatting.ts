import { format } from 'date-fns/format';
import { i18n } from '../i18n';
import {
  findNextWeekday,
  MINUTES_PER_DAY,
  toInstant,
  toIsoDate,
  toTimeOfDay,
  type DateRange,
  type IsoDate,
  type TimeOfDay
} from './dates';

const DATE_PATTERNS = {
  full: 'EEEE d MMMM yyyy',
  long: 'EEEE d MMMM',
  medium: 'd MMM yyyy',
  short: 'EEE d MMM',
  dayMonth: 'd MMM',
  monthYear: 'MMMM yyyy',
  day: 'd',
  month: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE'
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const REFERENCE_DATE = '2001-01-01';

// `format` parses its pattern on each call, and a grid or list repeats the same few dates.
const formattedDates = new Map<string, string>();

export function formatDate(date: IsoDate, style: DateStyle): string {
  const key = `${date}/${style}`;
  const text = formattedDates.get(key) ?? format(toInstant(date), DATE_PATTERNS[style]);
  formattedDates.set(key, text);
  return text;
}

export function formatWeekday(weekday: number, style: DateStyle = 'weekday'): string {
  return formatDate(findNextWeekday(REFERENCE_DATE, weekday), style);
}

/** Leaves out of the start what it shares with the end, as in `15 – 21 Mar`. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: 'medium' | 'dayMonth'
): string {
  if (startDate === endDate) return formatDate(endDate, style);
  let startStyle: DateStyle = style;
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) startStyle = 'dayMonth';
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) startStyle = 'day';
  return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, style)}`;
}

export function formatTime(time: TimeOfDay, use24h: boolean): string {
  return use24h ? time : format(toInstant(REFERENCE_DATE, time), 'h:mm aaa');
}

export function formatHour(time: TimeOfDay, use24h: boolean): string {
  return format(toInstant(REFERENCE_DATE, time), use24h ? 'HH' : 'haaa');
}

export function formatTimeRange(
  { start, end }: { start: TimeOfDay; end: TimeOfDay },
  use24h: boolean
): string {
  return `${formatTime(start, use24h)} – ${formatTime(end, use24h)}`;
}

export function formatDateTime(instant: Date, style: DateStyle, use24h: boolean): string {
  return i18n.t('common.dateAtTime', {
    date: formatDate(toIsoDate(instant), style),
    time: formatTime(toTimeOfDay(instant), use24h)
  });
}

/** Gives `9 classes, 5 results and 1 exam`, or null when every count is zero. */
export function formatRecordCounts(
  counts: [entity: 'classEntry' | 'courseResult' | 'exam' | 'deadline', count: number][]
): string | null {
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([entity, count]) => i18n.t(`common.counts.${entity}`, { count }));
  const last = parts.pop() ?? null;
  return parts.length > 0 ? i18n.t('common.and', { first: parts.join(', '), last }) : last;
}

/** Gives `1 week`, `1 day`, `3 hours`, `2 hours 30 minutes` or `10 minutes`. */
export function formatDuration(totalMinutes: number): string {
  const dayCount = totalMinutes / MINUTES_PER_DAY;
  if (dayCount % 7 === 0) return i18n.t('common.weeks', { count: dayCount / 7 });
  if (Number.isInteger(dayCount)) return i18n.t('common.days', { count: dayCount });
  const hours =
    totalMinutes >= 60 && i18n.t('common.hours', { count: Math.floor(totalMinutes / 60) });
  const minutes = totalMinutes % 60 > 0 && i18n.t('common.minutes', { count: totalMinutes % 60 });
  return [hours, minutes].filter(Boolean).join(' ');
}

/** Joins the distinct parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(' · ');
}
