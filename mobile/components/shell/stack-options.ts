import { useTheme } from "@/lib/theme/theme";

export function useStackOptions(): { headerShown: false; contentStyle: { backgroundColor: string } } {
  const { colours } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colours.page } };
}
