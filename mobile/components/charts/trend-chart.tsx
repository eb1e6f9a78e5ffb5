import {
  INSTRUMENTS,
  scoreSubscale,
  SUBSCALES,
  type AssessmentResponse,
  type InstrumentId,
  type Subscale,
} from "@focus/core";
import { scaleLinear } from "d3-scale";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { Line } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { textScale, useTheme } from "@/lib/theme/theme";
import { COLUMN_WIDTH } from "@/lib/theme/tokens";
import { bandGround, GRID_DASH, SUBSCALE_COLOURS } from "./marks";

const HEIGHT = 200;
const INSET = 10;
const REACH = 22;
/** About what the page, the card and the score axis take of the width. */
const MARGINS = 88;

interface Props {
  label: string;
  instrument: InstrumentId;
  /** Oldest first, all between `from` and `to`. */
  results: readonly AssessmentResponse[];
  from: number;
  to: number;
  formatTime(time: number): string;
  onOpen(result: AssessmentResponse): void;
}

/** A mark as path text, so that years of points are one element. */
const MARKS: Record<Subscale, (x: number, y: number, r: number) => string> = {
  inattention: (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  hyperactivity: (x, y, r) => `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`,
};

export function TrendChart({ label, instrument, results, from, to, formatTime, onOpen }: Props): ReactNode {
  const { colours } = useTheme();
  const [measured, setMeasured] = useState(0);
  // Drawn at once on a guess, stretched to fit, and again when the width is known.
  const guess = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - MARGINS;
  const width = measured || guess;
  const { maxScore, bands } = INSTRUMENTS[instrument];
  const x = scaleLinear([from, to], [INSET, width - INSET]);
  const y = scaleLinear([0, maxScore], [HEIGHT - INSET, INSET]);
  const steps = instrument === "SNAP" ? 3 : 4;
  const levels = Array.from({ length: steps + 1 }, (_, step) => maxScore - (step * maxScore) / steps);
  const points = results.map((result) => ({
    result,
    at: Math.round(10 * x(Date.parse(result.submittedAt))) / 10,
  }));
  const room = width / Math.max(points.length, 1);
  const radius = room < 4 ? 1.5 : room < 10 ? 2.5 : 4;
  const times = width > 210 * textScale() ? [from, (from + to) / 2, to] : [from, to];

  function openNearest(touched: number): void {
    const [nearest] = [...points]
      .reverse()
      .sort((a, b) => Math.abs(a.at - touched) - Math.abs(b.at - touched));
    if (nearest && Math.abs(nearest.at - touched) <= REACH) onOpen(nearest.result);
  }

  return (
    <View role="img" accessible aria-label={label} style={styles.chart}>
      <View
        style={[
          styles.levels,
          { height: HEIGHT - 2 * INSET + 15 * textScale(), marginTop: INSET - 7.5 * textScale() },
        ]}
      >
        {levels.map((level) => (
          <Text key={level} kind="tiny" colour="quiet">
            {level}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
        <View
          testID="trend-plot"
          style={styles.surface}
          pointerEvents="box-only"
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => openNearest(nativeEvent.locationX)}
        >
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`} preserveAspectRatio="none">
            {bands.map(({ band, from: lowest }) => (
              <Rect
                key={band}
                x={0}
                y={INSET}
                width={width}
                height={y(lowest) - INSET}
                fill={colours[bandGround(band)]}
              />
            ))}
            <Path
              d={levels.map((level) => `M0 ${y(level)}H${width}`).join("")}
              stroke={colours.outline}
              strokeOpacity={0.5}
              strokeDasharray={GRID_DASH}
            />
            {SUBSCALES.flatMap((subscale) => {
              const spots = points.map(
                ({ result, at }) => [at, y(scoreSubscale(result, subscale).shown)] as const,
              );
              if (spots.length === 0) return [];
              const colour = colours[SUBSCALE_COLOURS[subscale]];
              // Squares are hollow, so that a circle with the same score shows through.
              const fill = subscale === "inattention" ? colour : "none";
              return [
                <Path
                  key={subscale}
                  d={`M${spots.join("L")}`}
                  fill="none"
                  stroke={colour}
                  strokeWidth={room < 4 ? 1.25 : 2.5}
                  strokeLinejoin="round"
                />,
                <Path
                  key={`${subscale} marks`}
                  d={spots.map(([at, level]) => MARKS[subscale](at, level, radius)).join("")}
                  fill={fill}
                  stroke={colour}
                  strokeWidth={radius / 2}
                />,
              ];
            })}
          </Svg>
        </View>
        <Line spread>
          {times.map((time) => (
            <Text key={time} kind="tiny" colour="quiet">
              {formatTime(time)}
            </Text>
          ))}
        </Line>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 6 },
  levels: { justifyContent: "space-between", alignItems: "flex-end" },
  plot: { flex: 1 },
  surface: { height: HEIGHT },
});
