const light = {
  page: "#FBF6ED",
  card: "#FFFCF6",
  sunken: "#F1E9D8",
  hairline: "#E7DBC2",
  /** The edge of an input or an unticked box: 3:1 against a card. */
  outline: "#9A8A6C",
  text: "#241D14",
  quiet: "#6B5E47",
  accent: "#DD5B2E",
  accentTint: "#FAE5D9",
  action: "#B8481F",
  onAction: "#FFFFFF",
  teal: "#1C5F58",
  amberGround: "#F7ECD6",
  amber: "#85590B",
  goodGround: "#E5F3E9",
  good: "#2B6B42",
  errorGround: "#FBE7E4",
  error: "#C42B2B",
  scrim: "rgba(16, 22, 26, 0.55)",
};

export type Colours = typeof light;
export type Colour = keyof Colours;

const dark: Colours = {
  page: "#10161A",
  card: "#1A2226",
  sunken: "#232D31",
  hairline: "#2C383C",
  outline: "#66797D",
  text: "#F2EEE6",
  quiet: "#8FA3A6",
  accent: "#F0794A",
  accentTint: "#392E2B",
  action: "#F0794A",
  onAction: "#10161A",
  teal: "#4A9D92",
  amberGround: "#332A16",
  amber: "#E0A83E",
  goodGround: "#1E2F24",
  good: "#57B37B",
  errorGround: "#3A2320",
  error: "#F08A80",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const COLOURS = { light, dark };
export type Scheme = keyof typeof COLOURS;

export const TYPE = {
  title: { size: 24, line: 30, font: "Inter_700Bold" },
  figure: { size: 32, line: 38, font: "Inter_700Bold" },
  question: { size: 22, line: 29, font: "Inter_600SemiBold" },
  greeting: { size: 19, line: 26, font: "Fraunces_600SemiBold" },
  heading: { size: 17, line: 23, font: "Inter_700Bold" },
  lead: { size: 16, line: 23, font: "Inter_400Regular" },
  strong: { size: 15, line: 21, font: "Inter_600SemiBold" },
  body: { size: 15, line: 21, font: "Inter_400Regular" },
  label: { size: 13, line: 18, font: "Inter_600SemiBold" },
  small: { size: 13, line: 18, font: "Inter_400Regular" },
  tiny: { size: 11, line: 15, font: "Inter_600SemiBold" },
} as const;
export type TypeStyle = keyof typeof TYPE;

/** Type that is already large grows less with the user's text size, so that its words stay whole. */
export const growthLimit = (style: TypeStyle): number | undefined =>
  TYPE[style].size >= 22 ? 1.6 : undefined;

export const CHILD_FONT = "Nunito_700Bold";

export const SHAPES = {
  adult: { card: 16, control: 10, target: 44, icon: 20, text: 1 },
  child: { card: 24, control: 20, target: 60, icon: 30, text: 1.25 },
};

export const COLUMN_WIDTH = 640;

/** A ground with the text colour that reads on it. */
export const TONES = {
  card: { ground: "card", text: "text" },
  plain: { ground: "sunken", text: "text" },
  accent: { ground: "accentTint", text: "text" },
  amber: { ground: "amberGround", text: "amber" },
  good: { ground: "goodGround", text: "good" },
  error: { ground: "errorGround", text: "error" },
} as const satisfies Record<string, { ground: Colour; text: Colour }>;
export type Tone = keyof typeof TONES;
