import { createHash, randomBytes } from "node:crypto";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { AxiosAdapter } from "axios";
import type { ReactNode } from "react";
import { PatientProvider } from "@/components/shell/patient-provider";
import { AccountContext, RuntimeContext } from "@/lib/hooks/use-runtime";
import { createMemoryNotifier } from "@/lib/notifications/memory-notifier";
import { createRuntime } from "@/lib/runtime";
import { ThemeContext, themeFor } from "@/lib/theme/theme";
import version1 from "../fixtures/store-1.json";
import { memoryStorage, memoryTokens } from "../support/storage";

/** Inside the stored sample's second window. Its first was answered with all 2. */
const NOW = Date.parse("2027-03-08T13:14:00Z");

const offline: AxiosAdapter = () => Promise.reject(new Error("Offline"));

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(role: "button" | "radio", name: string | undefined) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(0);
}

export async function openApp(stored: Record<string, string> = {}, adapter = offline) {
  const runtime = createRuntime({
    connection: { adapter },
    storage: memoryStorage(stored),
    tokens: memoryTokens("token"),
    notifier: createMemoryNotifier(),
    now: () => NOW,
    timeZone: () => "America/New_York",
    randomBytes,
    sha256: async (text) => createHash("sha256").update(text).digest("hex"),
  });
  await runtime.device.start();

  async function show(children: ReactNode) {
    render(
      <RuntimeContext value={runtime}>
        <ThemeContext value={themeFor("light", false)}>{children}</ThemeContext>
      </RuntimeContext>,
    );
    await wait(1000);
  }
  return { device: runtime.device, show };
}

/** The stored sample, offline. With `draft`, 11 items of its questionnaire are answered. */
export async function openPatient({ draft = false } = {}) {
  const stored = Object.entries(version1).filter(([key]) => draft || !key.includes("/draft/"));
  const { device, show } = await openApp(Object.fromEntries(stored));
  const account = device.store.getState().account!;
  const view = () => Object.values(account.store.getState().views)[0]!;
  return {
    device,
    account,
    view,
    show: (children: ReactNode) =>
      show(
        <AccountContext value={account}>
          <PatientProvider id={view().patient.id} missing={null}>
            {children}
          </PatientProvider>
        </AccountContext>,
      ),
  };
}
