import { assignColumns, getHourRange } from './gridLayout';

function buildItems(...hourRanges) {
  return hourRanges.map(([start, end]) => ({ startMinute: start * 60, endMinute: end * 60 }));
}

function listColumns(...hourRanges) {
  return assignColumns(buildItems(...hourRanges)).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`
  );
}

test('the grid spans 07:00 to 22:00 by default', () => {
  expect(getHourRange(buildItems([8, 10]))).toEqual({ startHour: 7, endHour: 22 });
});

test('the grid extends to whole hours around an entry outside it', () => {
  expect(getHourRange(buildItems([5.5, 8], [21, 22.25]))).toEqual({ startHour: 5, endHour: 23 });
});

test('touching blocks each take the full width', () => {
  expect(listColumns([8, 10], [10, 12])).toEqual(['1 of 1', '1 of 1']);
});

test('overlapping blocks stand side by side and reuse a free column', () => {
  expect(listColumns([8, 10], [9, 12], [10, 11], [13, 14])).toEqual([
    '1 of 2',
    '2 of 2',
    '1 of 2',
    '1 of 1'
  ]);
});
