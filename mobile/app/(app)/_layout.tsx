import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStackOptions } from "@/components/shell/stack-options";
import { useNotificationTaps } from "@/components/shell/use-notification-taps";
import { useGlyphFont } from "@/components/ui/glyph";
import { AccountContext, useAccount, useAccountState, useDeviceState } from "@/lib/hooks/use-runtime";

const ADULT_ROUTES = ["index", "p/[id]", "add", "join", "settings", "unsent", "about"];

/** Every route under this layout must be named here: one that is not would open in child mode too. */
function Routes(): ReactNode {
  const child = useAccountState(({ lock }) => lock.patientId !== null);
  const hasPassword = useAccountState(({ user }) => user.hasPassword);
  const askPassword = useDeviceState(({ byMail }) => byMail) || !hasPassword;
  useNotificationTaps(useAccount());
  useGlyphFont();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!child && !askPassword}>
        {ADULT_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={askPassword}>
        <Stack.Screen name="password" />
      </Stack.Protected>
      <Stack.Protected guard={child && !askPassword}>
        <Stack.Screen name="child" />
      </Stack.Protected>
    </Stack>
  );
}

export default function SignedInLayout(): ReactNode {
  const account = useDeviceState((state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.store.getState().user.id} value={account}>
      <Routes />
    </AccountContext>
  );
}
