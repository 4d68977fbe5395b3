import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../store/ThemeProvider';
import { fixedColors, getSolidColor, type HueName } from '../../theme/colors';
import { radii } from '../../theme/tokens';

const GRID = { x: 50, y: 48, cellWidth: 37, cellHeight: 22, columnCount: 6, rowCount: 5 };

const FILLED_CELLS: [column: number, row: number, hue: HueName][] = [
  [1, 1, 'blue'],
  [3, 1, 'teal'],
  [5, 1, 'pink'],
  [2, 2, 'purple'],
  [4, 2, 'orange'],
  [3, 3, 'blue'],
  [2, 4, 'pink'],
  [5, 4, 'green']
];

function buildRulesPath(): string {
  const { x, y, cellWidth, cellHeight, columnCount, rowCount } = GRID;
  const columns = Array.from(
    { length: columnCount + 1 },
    (_, index) => `M${x + index * cellWidth} ${y}v${rowCount * cellHeight}`
  );
  const rows = Array.from(
    { length: rowCount + 1 },
    (_, index) => `M${x} ${y + index * cellHeight}h${columnCount * cellWidth}`
  );
  return [...columns, ...rows].join('');
}

function getCellMark(column: number, row: number, height: number) {
  const { x, y, cellWidth, cellHeight } = GRID;
  return {
    x: x + column * cellWidth + 6,
    y: y + (row + 0.5) * cellHeight - height / 2,
    width: cellWidth - 12,
    height,
    rx: 2.5
  };
}

/** A printed timetable inside a viewfinder. */
export function SheetIllustration() {
  const { colors } = useTheme();
  const { ink, paper } = fixedColors;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentSoft }]}>
      <Svg width='100%' height='100%' viewBox='0 0 322 190'>
        <G transform='rotate(-2 161 95)'>
          <Rect
            x={38}
            y={20}
            width={246}
            height={150}
            rx={6}
            fill={paper}
            stroke={ink}
            strokeOpacity={0.12}
          />
          <Rect x={111} y={31} width={100} height={6} rx={3} fill={ink} fillOpacity={0.6} />
          <Path d={buildRulesPath()} stroke={ink} strokeOpacity={0.3} />
          {[1, 2, 3, 4, 5].map((column) => (
            <Rect key={column} {...getCellMark(column, 0, 5)} fill={ink} fillOpacity={0.45} />
          ))}
          {[1, 2, 3, 4].map((row) => (
            <Rect key={row} {...getCellMark(0, row, 5)} fill={ink} fillOpacity={0.25} />
          ))}
          {FILLED_CELLS.map(([column, row, hue], index) => (
            <Rect key={index} {...getCellMark(column, row, 11)} fill={getSolidColor(hue)} />
          ))}
        </G>
        <Path
          d='M22 36V20q0-8 8-8h16M276 12h16q8 0 8 8v16M300 154v16q0 8-8 8h-16M46 178H30q-8 0-8-8v-16'
          fill='none'
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap='round'
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 322 / 190, borderRadius: radii.hero }
});
