import type { MinuteRange } from './occurrences';

export const DEFAULT_START_HOUR = 7;
const DEFAULT_END_HOUR = 22;

export type HourRange = { startHour: number; endHour: number };

export type GridPlacement<T> = { item: T; columnIndex: number; columnCount: number };

/** Returns 07:00 to 22:00, extended to whole hours around any item outside it. */
export function getHourRange(items: MinuteRange[]): HourRange {
  return {
    startHour: Math.min(
      DEFAULT_START_HOUR,
      ...items.map(({ startMinute }) => Math.floor(startMinute / 60))
    ),
    endHour: Math.max(DEFAULT_END_HOUR, ...items.map(({ endMinute }) => Math.ceil(endMinute / 60)))
  };
}

/** Puts overlapping items side by side. `items` belong to one day and are sorted by start. */
export function assignColumns<T extends MinuteRange>(items: T[]): GridPlacement<T>[] {
  return splitIntoClusters(items).flatMap((cluster) => {
    const columnEndMinutes: number[] = [];
    const placements = cluster.map((item) => {
      const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= item.startMinute);
      const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = item.endMinute;
      return { item, columnIndex };
    });
    return placements.map((placement) => ({ ...placement, columnCount: columnEndMinutes.length }));
  });
}

function splitIntoClusters<T extends MinuteRange>(items: T[]): T[][] {
  const clusters: T[][] = [];
  for (const item of items) {
    const cluster = clusters.at(-1);
    if (cluster?.some(({ endMinute }) => endMinute > item.startMinute)) cluster.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
