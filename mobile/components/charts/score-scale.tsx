import { INSTRUMENTS, type InstrumentId, type SubscaleComparison } from "@focus/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/lib/theme/theme";
import { BAND_TONES, bandGround, Mark, SUBSCALE_COLOURS } from "./marks";

interface Props {
  instrument: InstrumentId;
  comparison: SubscaleComparison;
  /** Evenly spaced from 0 to the highest score. */
  ticks: readonly string[];
  label: string;
}

/** The instrument's whole range, with this result as a dot and the previous one as a ring. */
export function ScoreScale({
  instrument,
  comparison: { subscale, now, before },
  ticks,
  label,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { bands, maxScore } = INSTRUMENTS[instrument];
  const colour = SUBSCALE_COLOURS[subscale];
  const share = (score: number): `${number}%` => `${(100 * score) / maxScore}%`;
  const last = ticks.length - 1;

  return (
    <View role="img" accessible aria-label={label}>
      <View style={styles.lane}>
        <View style={[styles.track, { backgroundColor: colours.sunken }]}>
          {bands.map(({ band, from }) => (
            <View
              key={band}
              style={[
                styles.band,
                {
                  left: share(from),
                  backgroundColor: colours[bandGround(band)],
                  borderColor: colours[BAND_TONES[band]],
                },
              ]}
            />
          ))}
        </View>
        {before && (
          <>
            <View
              style={[
                styles.move,
                {
                  left: share(Math.min(now.value, before.value)),
                  width: share(Math.abs(now.value - before.value)),
                  backgroundColor: colours[colour],
                },
              ]}
            />
            <View style={[styles.spot, { left: share(before.value) }]}>
              <Mark colour="quiet" fill="card" size={before.value === now.value ? 26 : 16} />
            </View>
          </>
        )}
        <View style={[styles.spot, { left: share(now.value) }]}>
          <Mark colour={colour} size={18} />
        </View>
      </View>
      <View style={styles.ticks}>
        {ticks.map((tick, index) => (
          <Text
            key={index}
            kind="tiny"
            colour="quiet"
            style={index === 0 ? styles.first : index === last ? styles.last : styles.middle}
          >
            {tick}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: 28, justifyContent: "center" },
  track: { height: 14, borderRadius: 4, overflow: "hidden" },
  band: { position: "absolute", top: 0, bottom: 0, right: 0, borderBottomWidth: 2 },
  move: { position: "absolute", height: 2.5 },
  spot: { position: "absolute", width: 28, marginLeft: -14, alignItems: "center" },
  ticks: { flexDirection: "row" },
  first: { flex: 1 },
  middle: { flex: 2, textAlign: "center" },
  last: { flex: 1, textAlign: "right" },
});
