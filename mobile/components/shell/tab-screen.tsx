import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Line, Pile } from "@/components/ui/layout";
import { Column, Frame, Title } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { SyncMark } from "./sync-mark";

/** The top of a patient's tab: the way out, the large title, and whose record this is. */
export function TabHeading({ title }: { title: string }): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { view } = usePatient();
  return (
    <Pile gap={0}>
      <Line spread>
        {child ? (
          <Button
            kind="link"
            icon="lock"
            label={t("child.exit")}
            onPress={() => router.push("/child/exit")}
          />
        ) : (
          <Button kind="link" icon="back" label={t("patients.title")} onPress={() => router.dismissTo("/")} />
        )}
        <SyncMark />
      </Line>
      <Title text={title} large />
      <Text colour="quiet">{view.patient.name}</Text>
    </Pile>
  );
}

export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Frame title={title} aboveTabs>
      <Column>
        <TabHeading title={title} />
        {children}
      </Column>
    </Frame>
  );
}
