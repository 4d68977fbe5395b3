import { Resvg } from '@resvg/resvg-js';
import type { ScannedEntry } from '../../src/lib/api/types';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const HEADER_ROW = ['Day', 'Time', 'Code', 'Course', 'Lecturer', 'Room'];
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday'];
const CELL_WIDTH = 280;
const CELL_HEIGHT = 80;
const MARGIN = 40;

function drawCell(text: string, rowIndex: number, columnIndex: number): string {
  const x = MARGIN + columnIndex * CELL_WIDTH;
  const y = MARGIN + rowIndex * CELL_HEIGHT;
  return `
    <rect x="${x}" y="${y}" width="${CELL_WIDTH}" height="${CELL_HEIGHT}" fill="none" stroke="black" stroke-width="2"/>
    <text x="${x + 20}" y="${y + 50}" font-size="30">${text}</text>`;
}

/** Returns a PNG of a ruled table with one row for each of `entries`. */
export function renderTimetable(entries: ScannedEntry[]): Blob {
  const rows = [
    HEADER_ROW,
    ...entries.map(({ weekday, start, end, courseCode, courseName, lecturer, room }) => [
      WEEKDAY_NAMES[weekday - 1],
      `${start} - ${end}`,
      courseCode,
      courseName,
      lecturer,
      room
    ])
  ];
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => drawCell(text ?? '', rowIndex, columnIndex))
  );
  const width = HEADER_ROW.length * CELL_WIDTH + 2 * MARGIN;
  const height = rows.length * CELL_HEIGHT + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
  const font = { fontFiles: [FONT_PATH], loadSystemFonts: false, defaultFontFamily: 'Inter' };
  const png = new Resvg(svg, { background: 'white', font }).render().asPng();
  return new Blob([png], { type: 'image/png' });
}
