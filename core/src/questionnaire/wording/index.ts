import type { Language } from "../../schemas/fields";
import type { InstrumentId } from "../instruments";
import { asrsEn } from "./asrs-en";
import { asrsTr } from "./asrs-tr";
import { snapEn } from "./snap-en";
import { snapTr } from "./snap-tr";
import type { Wording } from "./types";

export type { Wording };

export const WORDINGS: Record<InstrumentId, Record<Language, Wording>> = {
  SNAP: { en: snapEn, tr: snapTr },
  ASRS: { en: asrsEn, tr: asrsTr },
};

/** An item as it is asked: of the patient, or of an observer when the patient's name is given. */
export function itemText(wording: Wording, index: number, name?: string): { text: string; example: string } {
  const [, self = "", observer = "", example = ""] = wording.items[index] ?? [];
  return { text: name === undefined ? self : observer.split("{name}").join(name), example };
}

export const itemLabel = (wording: Wording, index: number): string => wording.items[index]?.[0] ?? "";
