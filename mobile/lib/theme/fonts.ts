import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

const FILES = { Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Nunito_700Bold };

const FONTS = Object.fromEntries(
  Object.entries(FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** A browser swaps a font in when it arrives. A phone needs it before any text is drawn. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null || Platform.OS === "web";
}
