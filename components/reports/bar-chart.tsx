import { Fragment, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Chart } from '@/lib/reports/report-chart';

const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 40;
const PLOT_HEIGHT = 100;
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + LABEL_HEIGHT + 2;
const AXIS_WIDTH = 22;
/** With less width per bar, an axis replaces the values above the bars. */
const MIN_BAND_WIDTH_FOR_VALUES = 23;
const BAR_WIDTH_FRACTION = 0.72;
const MAX_BAR_WIDTH = 48;
const MAX_BAR_RADIUS = 6;
const ZERO_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 5;

interface ChartLabelProps {
  text: string;
  centerX: number;
  top: number;
  isValue?: boolean;
}

/** Keeps its size at any font scale, since labels would overlap. The chart has a text alternative. */
function ChartLabel({ text, centerX, top, isValue = false }: ChartLabelProps): ReactNode {
  if (text === '') return null;
  return (
    <Text
      variant={isValue ? 'badge' : 'caption'}
      color={isValue ? 'foreground' : 'muted'}
      allowFontScaling={false}
      className="absolute text-center"
      style={{
        top,
        left: centerX - LABEL_WIDTH / 2,
        width: LABEL_WIDTH,
        fontSize: isValue ? 11 : 12,
        lineHeight: LABEL_HEIGHT,
      }}
    >
      {text}
    </Text>
  );
}

function ChartPlot({ chart, width }: { chart: Chart; width: number }): ReactNode {
  const colors = useColors();
  const showsValues = width / chart.bars.length >= MIN_BAND_WIDTH_FOR_VALUES;
  const plotLeft = showsValues ? 0 : AXIS_WIDTH;
  const bandWidth = (width - plotLeft) / chart.bars.length;
  const barWidth = Math.min(bandWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);

  const ticks = (showsValues ? [] : chart.ticks).map((tick) => ({
    ...tick,
    y: BASELINE_Y - tick.fraction * PLOT_HEIGHT,
  }));
  const bars = chart.bars.map((bar, index) => {
    const height =
      bar.fraction === 0 ? ZERO_BAR_HEIGHT : Math.max(bar.fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    return {
      ...bar,
      height,
      top: BASELINE_Y - height,
      centerX: plotLeft + (index + 0.5) * bandWidth,
    };
  });

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="barFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        {ticks.map(({ valueText, y }) => (
          <Line key={valueText} x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {bars.map((bar) => (
          <Rect
            key={bar.startDate}
            x={bar.centerX - barWidth / 2}
            y={bar.top}
            width={barWidth}
            height={bar.height}
            rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, bar.height / 2)}
            fill={bar.fraction === 0 ? colors.border : 'url(#barFill)'}
          />
        ))}
      </Svg>
      {ticks.map(({ valueText, y }) => (
        <ChartLabel
          key={valueText}
          text={valueText}
          centerX={AXIS_WIDTH / 3}
          top={y - LABEL_HEIGHT / 2}
        />
      ))}
      {bars.map(({ startDate, label, valueText, centerX, top }) => (
        <Fragment key={startDate}>
          {showsValues && (
            <ChartLabel isValue text={valueText} centerX={centerX} top={top - LABEL_HEIGHT} />
          )}
          <ChartLabel text={label} centerX={centerX} top={CHART_HEIGHT - LABEL_HEIGHT} />
        </Fragment>
      ))}
    </>
  );
}

export function BarChart({ chart }: { chart: Chart }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={chart.description}
      // The labels are positioned like the SVG, which a right-to-left layout does not mirror.
      style={{ height: CHART_HEIGHT, direction: 'ltr' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <ChartPlot chart={chart} width={width} />}
    </View>
  );
}
