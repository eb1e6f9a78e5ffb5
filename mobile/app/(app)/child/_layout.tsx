import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStackOptions } from "@/components/shell/stack-options";

export const unstable_settings = { anchor: "(tabs)" };

export default function ChildLayout(): ReactNode {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
