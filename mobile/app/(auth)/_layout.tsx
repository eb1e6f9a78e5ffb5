import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStackOptions } from "@/components/shell/stack-options";

export default function SignedOutLayout(): ReactNode {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
      <Stack.Screen name="link" />
    </Stack>
  );
}
