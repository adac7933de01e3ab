import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FigureCard } from '@/components/reports/figure-card';
import { useFontScale } from '@/components/ui/font-scale';
import { CARD_GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import type { Report } from '@/lib/reports/report';
import { formatReportFigures } from '@/lib/reports/report-figures';
import type { Figure } from '@/lib/reports/report-figures';

const MAX_FONT_SIZE = 26;
const MIN_FONT_SIZE = 17;
const CARD_PADDING = 14;
/** The average width of a figure's characters in Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

/** Two figures share a row and a font size while both stay legible. Otherwise the cards stack. */
function calculateLayout(
  figures: Figure[],
  rowWidth: number,
  fontScale: number,
): { isStacked: boolean; fontSize: number } {
  const textWidthEm = Math.max(...figures.map(({ value }) => value.length)) * CHARACTER_WIDTH_EM;

  function fitFontSize(cardWidth: number): number {
    return Math.min(MAX_FONT_SIZE * fontScale, (cardWidth - 2 * CARD_PADDING) / textWidthEm);
  }

  const halfWidthFontSize = fitFontSize((rowWidth - CARD_GAP) / 2);
  const isStacked = figures.length > 2 || halfWidthFontSize < MIN_FONT_SIZE * fontScale;
  const fontSize = isStacked ? fitFontSize(rowWidth) : halfWidthFontSize;
  return { isStacked, fontSize: Math.max(Math.floor(fontSize), MIN_FONT_SIZE) };
}

/** The amount earned, or the number of calls where there is no rate, and the billed time. */
export function FigureCards({ report }: { report: Report }): ReactNode {
  const { today } = useLocale();
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const [rowWidth, setRowWidth] = useState(MAX_CONTENT_WIDTH);

  const { earnings, billedTime, callCount } = formatReportFigures(report, formatter, today);
  const hasEarnings = earnings.length > 0;
  const mainFigures = hasEarnings ? earnings : [callCount];
  const layout = calculateLayout([...mainFigures, billedTime], rowWidth, fontScale);

  return (
    <View
      style={{ flexDirection: layout.isStacked ? 'column' : 'row', gap: CARD_GAP }}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      <FigureCard
        title={hasEarnings ? 'Earned' : 'Billable calls'}
        icon={hasEarnings ? 'payments' : 'call'}
        gradient="greenFigure"
        figures={mainFigures}
        {...layout}
      />
      <FigureCard
        title="Billed time"
        icon="schedule"
        gradient="blueFigure"
        figures={[billedTime]}
        {...layout}
      />
    </View>
  );
}
