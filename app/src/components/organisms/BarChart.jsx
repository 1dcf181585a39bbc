import { useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { palette } from '../../core/theme';

const PLOT = { top: 20, bottom: 176, left: 30 };
const HEIGHT = 200;
const LABEL_WIDTH = 42;
const COUNT_WIDTH = 22;
const WIDEST_BAR = 44;
const TYPE = { fontSize: 12, fill: palette.slate, fontFamily: Platform.select({ web: 'system-ui, sans-serif' }) };

/** `bars` are `{label, count}`. Labels and counts are left out where they would run into each other. */
export default function BarChart({ bars, description }) {
  const [width, setWidth] = useState(280);
  // An even top keeps the middle line on a whole number.
  const top = 2 * Math.ceil(Math.max(1, ...bars.map(({ count }) => count)) / 2);
  const yOf = (count) => PLOT.bottom - (count / top) * (PLOT.bottom - PLOT.top);
  const slot = (width - PLOT.left) / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {[0, top / 2, top].map((count) => (
          <G key={count}>
            <Line x1={PLOT.left} x2={width} y1={yOf(count)} y2={yOf(count)} stroke={palette.line} />
            <Text {...TYPE} x={PLOT.left - 6} y={yOf(count) + 4} textAnchor="end">
              {count}
            </Text>
          </G>
        ))}
        {bars.map(({ label, count }, index) => {
          const x = PLOT.left + (index + 0.5) * slot;
          return (
            <G key={index}>
              <Rect
                x={x - barWidth / 2}
                y={yOf(count)}
                width={barWidth}
                height={PLOT.bottom - yOf(count)}
                rx={2}
                fill={palette.navy}
              />
              {count > 0 && slot >= COUNT_WIDTH && (
                <Text {...TYPE} x={x} y={yOf(count) - 5} textAnchor="middle" fontWeight="bold">
                  {count}
                </Text>
              )}
              {index % labelEvery === 0 && x + LABEL_WIDTH / 2 <= width + 4 && (
                <Text {...TYPE} x={x} y={HEIGHT - 6} textAnchor="middle">
                  {label}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
