import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { Providers } from "@/components/shell/providers";
import { useStackOptions } from "@/components/shell/stack-options";
import { useDeviceState } from "@/lib/hooks/use-runtime";
import { createPlatformPorts } from "@/lib/platform/ports";
import { createRuntime } from "@/lib/runtime";

function Routes(): ReactNode {
  const signedIn = useDeviceState(({ account }) => account !== null);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const [runtime] = useState(() => createRuntime(createPlatformPorts()));
  return (
    <Providers runtime={runtime}>
      <Routes />
    </Providers>
  );
}
