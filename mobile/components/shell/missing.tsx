import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { Empty, Loading } from "@/components/ui/empty";
import { Screen } from "@/components/ui/screen";
import { useAccountState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

/** Stands for something that the device does not hold: still on its way, out of reach, or gone. */
export function NotHere({ text }: { text: string }): ReactNode {
  const { t } = useLanguage();
  const listed = useAccountState((state) => state.listed);
  const unreachable = useAccountState((state) => state.unreachable);
  if (unreachable) return <Empty icon="offline" text={t("sync.notLoaded")} />;
  return listed ? <Empty icon="info" text={text} /> : <Loading />;
}

export function MissingScreen({ title, text, back }: { title: string; text: string; back: Href }): ReactNode {
  return (
    <Screen title={title} back={back}>
      <NotHere text={text} />
    </Screen>
  );
}
