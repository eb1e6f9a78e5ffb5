const { mkdir, readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const subsetFont = require("subset-font");

/** Latin, Greek and Cyrillic as they are written today, and punctuation. The system's font draws the rest. */
const KEPT =
  /[ -~\u00a0-\u017f\u018f\u01a0-\u01b0\u0218-\u021b\u0259\u0384-\u03ce\u0400-\u045f\u0490\u0491\u1ea0-\u1ef9\u2009-\u203a\u20a0-\u20bf\u2190-\u2193\u2212]/g;
const FEATURES = ["calt", "ccmp", "kern", "locl"];
const WEIGHTS = ["400Regular", "600SemiBold", "700Bold"];
const FOLDER = join(module.path, "generated");

/** Writes Inter without the glyphs that the app never shows. Gives each new file by the path of its original. */
async function cutFonts() {
  const text = String.fromCharCode(...Array(0x2300).keys())
    .match(KEPT)
    .join("");
  await mkdir(FOLDER, { recursive: true });
  const files = new Map();
  for (const weight of WEIGHTS) {
    const name = `Inter_${weight}.ttf`;
    const original = require.resolve(`@expo-google-fonts/inter/${weight}/${name}`);
    const cut = await subsetFont(await readFile(original), text, { keepFeatures: FEATURES });
    await writeFile(join(FOLDER, name), cut);
    files.set(original, join(FOLDER, name));
  }
  return files;
}

module.exports = { cutFonts };
