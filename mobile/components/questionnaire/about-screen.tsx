import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { goBack } from "@/lib/routes";

const SECTIONS = ["purpose", "sources", "wording", "scores"] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLanguage();
  return (
    <Screen title={t("about.title")} back="/">
      {SECTIONS.map((section) => (
        <Card key={section} title={t(`about.${section}Title`)} gap={8}>
          <Text>{t(`about.${section}`)}</Text>
        </Card>
      ))}
      <Button label={t("common.close")} onPress={() => goBack("/")} />
    </Screen>
  );
}
