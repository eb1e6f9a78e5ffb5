import { INSTRUMENTS, type InstrumentId } from "@focus/core";
import type { ReactNode } from "react";
import { useLanguage } from "@/lib/language/language";
import { BAND_TONES, bandGround, Key, Mark } from "./marks";

export function BandKeys({ instrument }: { instrument: InstrumentId }): ReactNode {
  const { t, format } = useLanguage();
  return INSTRUMENTS[instrument].bands.map(({ band, from }) => (
    <Key
      key={band}
      label={
        from === 0
          ? t(`band.${band}`)
          : t("result.bandFrom", { band: t(`band.${band}`), from: format.number(from) })
      }
    >
      <Mark colour={BAND_TONES[band]} fill={bandGround(band)} square />
    </Key>
  ));
}
