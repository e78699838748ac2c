import type { Month } from '@booth/core/calendar';
import { formatMonth, monthName } from '@booth/core/localTime';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { barTextScale, space, touchTarget } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useTheme } from '@/hooks/useTheme';

interface Bar {
  month: Month;
  cents: number;
  /** The month is in the period on show. */
  isChosen: boolean;
}

const plotHeight = 140;
const scaleLabelHeight = 22;
const shortestBar = 3;
const monthsAfterChosen = 3;

/** Each month is wide enough for a thumb, so on a phone the bars scroll sideways beneath a fixed scale. */
export function MonthBars({ bars, onOpenMonth }: { bars: Bar[]; onOpenMonth: (month: Month) => void }) {
  const { colors } = useTheme();
  const money = useMoneyFormat();
  const scroller = useRef<ScrollView>(null);
  const [widthInView, setWidthInView] = useState(0);
  const lastChosen = bars.map(({ isChosen }) => isChosen).lastIndexOf(true);
  useEffect(() => {
    const x = Math.max(0, (lastChosen + 1 + monthsAfterChosen) * touchTarget - widthInView);
    scroller.current?.scrollTo({ x, animated: false });
  }, [lastChosen, widthInView]);

  const highest = Math.max(0, ...bars.map(({ cents }) => cents));
  const lowest = Math.min(0, ...bars.map(({ cents }) => cents));
  const heightOf = (cents: number) =>
    cents === 0 ? 0 : Math.max(shortestBar, (Math.abs(cents) / (highest - lowest)) * plotHeight);
  const axisY = scaleLabelHeight + (lowest === 0 ? plotHeight : heightOf(highest));
  const bottomY = axisY + heightOf(lowest);
  const height = bottomY + (lowest < 0 ? scaleLabelHeight : space.xs);
  const percentAt = (columns: number) => `${(100 * columns) / bars.length}%`;
  const guide = {
    x1: '0',
    x2: '100%',
    stroke: colors.fieldBorder,
    strokeOpacity: 0.5,
    strokeDasharray: '4 4',
  };
  const scaleLabel = {
    variant: 'badge',
    color: 'muted',
    maxFontSizeMultiplier: barTextScale,
    'aria-hidden': true,
  } as const;

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerStyle={styles.columns}
        onLayout={({ nativeEvent }) => setWidthInView(nativeEvent.layout.width)}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={height}>
            {highest > 0 && <Line {...guide} y1={scaleLabelHeight} y2={scaleLabelHeight} />}
            {lowest < 0 && <Line {...guide} y1={bottomY} y2={bottomY} />}
            {bars.map(({ month, cents, isChosen }, index) => (
              <Rect
                key={month}
                x={percentAt(index + 0.18)}
                y={cents < 0 ? axisY : axisY - heightOf(cents)}
                width={percentAt(0.64)}
                height={heightOf(cents)}
                rx={4}
                fill={cents < 0 ? colors.danger : isChosen ? colors.brandOrange : colors.primary}
              />
            ))}
            <Line x1="0" x2="100%" y1={axisY} y2={axisY} stroke={colors.fieldBorder} />
          </Svg>
        </View>
        {bars.map(({ month, cents, isChosen }) => (
          <Touchable
            key={month}
            aria-label={`${formatMonth(month)}, ${money(cents)}`}
            onPress={() => onOpenMonth(month)}
            style={[styles.column, { paddingTop: height }]}
          >
            <Text {...scaleLabel} color={isChosen ? 'accent' : 'muted'} align="center">
              {monthName(month).slice(0, 3)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {highest > 0 && (
        <Text {...scaleLabel} style={styles.scaleLabel}>
          {money(highest)}
        </Text>
      )}
      {lowest < 0 && (
        <Text {...scaleLabel} style={[styles.scaleLabel, { top: bottomY + 2 }]}>
          {money(lowest)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scaleLabel: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, width: touchTarget },
});
