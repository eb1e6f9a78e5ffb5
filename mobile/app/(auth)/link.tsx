import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MailScreen } from "@/components/welcome/mail-screen";

/** A mail's link carries its code after the `#`, which no server or proxy sees. */
export default function Route(): ReactNode {
  const { "#": fragment = "" } = useLocalSearchParams<{ "#"?: string }>();
  // The router has already decoded the fragment, so a `+` in the address is a plus.
  const [, email, code] = /^email=(.+)&code=([\w-]+)$/.exec(fragment) ?? [];
  return <MailScreen key={fragment} link={email && code ? { email, code } : undefined} />;
}
