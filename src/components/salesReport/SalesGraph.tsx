import { Pressable, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/common/Text';
import { SCREEN_PADDING } from '@/components/layout/Screen';
import { AXIS_SECTION_COUNT, formatAxisAmount, getAxisMaximum } from '@/domain/graphAxis';
import type { SalesTotal } from '@/domain/salesReport';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, FONT_FAMILIES, TEXT_SIZES } from '@/theme/typography';

const CARD_PADDING = 16;
const PLOT_HEIGHT = 112;
const Y_AXIS_WIDTH = 42;
const X_LABEL_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;

interface GraphBar extends SalesTotal {
  axisLabel: string | null;
  /** The bar's text alternative. */
  description: string;
}

interface SalesGraphProps {
  label: string;
  bars: GraphBar[];
  selectedIndex: number | null;
  onPressBar: (barIndex: number) => void;
}

/** Full-height touch targets with the x-axis labels; a short bar would be too small to tap. */
function BarColumns({ label, bars, selectedIndex, onPressBar }: SalesGraphProps) {
  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-y-0 right-0 flex-row"
      style={{ left: Y_AXIS_WIDTH }}
    >
      {bars.map((bar, barIndex) => (
        <View key={barIndex} className="flex-1 items-center justify-end">
          {bar.axisLabel !== null && (
            <View aria-hidden style={{ width: X_LABEL_WIDTH, pointerEvents: 'none' }}>
              <Text
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                className="text-center"
              >
                {bar.axisLabel}
              </Text>
            </View>
          )}
          {bar.saleCount > 0 && (
            <Pressable
              role="checkbox"
              aria-checked={barIndex === selectedIndex}
              aria-label={bar.description}
              onPress={() => onPressBar(barIndex)}
              className="absolute inset-0"
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function SalesGraph(props: SalesGraphProps) {
  const { bars, selectedIndex } = props;
  const { colors } = useTheme();
  const language = useLanguage();
  const plotWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING) - Y_AXIS_WIDTH;
  const columnWidth = plotWidth / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const spacing = columnWidth - barWidth;
  const maxValue = getAxisMaximum(Math.max(...bars.map(({ total }) => total)));
  const minVisibleValue = (maxValue * MIN_BAR_HEIGHT) / PLOT_HEIGHT;

  const data = bars.map(({ total, saleCount }, barIndex) => ({
    value: saleCount === 0 ? 0 : Math.max(total, minVisibleValue),
    frontColor:
      selectedIndex === null || barIndex === selectedIndex ? colors.accent : colors.border,
  }));

  return (
    <View>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <BarChart
          data={data}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          maxValue={maxValue}
          noOfSections={AXIS_SECTION_COUNT}
          formatYLabel={(amount) => formatAxisAmount(Number(amount), language)}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={{
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TEXT_SIZES.caption.fontSize,
            color: colors.muted,
          }}
          allowFontScaling={false}
          xAxisColor={colors.border}
          rulesColor={colors.border}
          disableScroll
          disablePress
        />
      </View>
      <BarColumns {...props} />
    </View>
  );
}
