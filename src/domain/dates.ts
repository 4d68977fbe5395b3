import type { Profile } from './records';

/** A calendar date as `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export type WeekStart = Profile['weekStart'];

export const MINUTES_PER_DAY = 24 * 60;
const MS_PER_DAY = MINUTES_PER_DAY * 60_000;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Returns the date of `instant` in the phone's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  const year = padNumber(instant.getFullYear(), 4);
  return `${year}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return fromMinutes(getMinuteOfDay(instant));
}

/** Returns the instant of `time` on `date` in the phone's time zone. */
export function toInstant(date: IsoDate, time: TimeOfDay = '00:00'): Date {
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, toMinutes(time));
}

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

export function toMinutes(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function fromMinutes(minuteOfDay: number): TimeOfDay {
  return `${padNumber(Math.floor(minuteOfDay / 60) % 24)}:${padNumber(minuteOfDay % 60)}`;
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDays(fromDate: IsoDate, toDate: IsoDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findNextWeekday(date: IsoDate, weekday: number): IsoDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function listWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 'mon' ? [1, 2, 3, 4, 5, 6, 7] : [7, 1, 2, 3, 4, 5, 6];
}

export function getWeekRange(date: IsoDate, weekStart: WeekStart): DateRange {
  const startDate = addDays(date, -listWeekdays(weekStart).indexOf(getWeekday(date)));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function listDates({ startDate, endDate }: DateRange, stepDays = 1): IsoDate[] {
  const length = Math.floor(countDays(startDate, endDate) / stepDays) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index * stepDays));
}

export function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function clampDate(date: IsoDate, { startDate, endDate }: DateRange): IsoDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}
