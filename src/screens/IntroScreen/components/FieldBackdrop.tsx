import {Circle, G, Line, Rect} from 'react-native-svg';

import {colors} from '@/constants/theme';

const FIELD_COLORS = colors.artwork.fields;
const STRIP_WIDTH = 90;
const STRIP_OFFSETS = [-110, -20, 70, 160, 250, 340];
const FURROW_OFFSETS = [15, 30, 45, 60, 75];
const ROWS = [
  {top: -200, height: 270},
  {top: 70, height: 180},
  {top: 250, height: 270},
];
const TREES = [
  {x: 52, y: 30, radius: 11},
  {x: 44, y: 14, radius: 8},
  {x: 274, y: 278, radius: 13},
  {x: 292, y: 290, radius: 9},
  {x: 256, y: 294, radius: 8},
  {x: 296, y: 44, radius: 10},
  {x: 24, y: 276, radius: 10},
];

/** Strips of farmland seen from above, with two tracks and some trees. */
export function FieldBackdrop() {
  return (
    <>
      {ROWS.flatMap(({top, height}, rowIndex) =>
        STRIP_OFFSETS.map((left, stripIndex) => (
          <G key={`${top}:${left}`}>
            <Rect
              x={left}
              y={top}
              width={STRIP_WIDTH + 1}
              height={height}
              fill={
                FIELD_COLORS[(rowIndex * 2 + stripIndex) % FIELD_COLORS.length]
              }
            />
            {FURROW_OFFSETS.map(offset => (
              <Line
                key={offset}
                x1={left + offset}
                x2={left + offset}
                y1={top}
                y2={top + height}
                stroke={colors.gray[90]}
                strokeOpacity={0.07}
                strokeWidth={2}
              />
            ))}
          </G>
        )),
      )}
      <Rect
        x={-110}
        y={58}
        width={540}
        height={10}
        fill={colors.artwork.track}
      />
      <Rect
        x={-110}
        y={252}
        width={540}
        height={7}
        fill={colors.artwork.track}
      />
      {TREES.map(({x, y, radius}) => (
        <G key={x}>
          <Circle
            cx={x + 3}
            cy={y + 3}
            r={radius}
            fill={colors.gray[90]}
            opacity={0.2}
          />
          <Circle cx={x} cy={y} r={radius} fill={colors.artwork.tree} />
        </G>
      ))}
    </>
  );
}
