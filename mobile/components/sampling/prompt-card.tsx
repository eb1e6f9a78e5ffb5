import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { usePatient } from "@/lib/hooks/use-patient";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { recordHref } from "@/lib/routes";
import { openPrompt } from "@/lib/store/selectors";
import { useTheme } from "@/lib/theme/theme";
import { MOOD_FACES } from "./prompt-options";

/** Shown while a prompt is open for whoever holds the device. */
export function PromptCard(): ReactNode {
  const { t, format } = useLanguage();
  const { child } = useTheme();
  const { view, me } = usePatient();
  const prompt = openPrompt(view, { userId: me.userId, child }, useNow());
  if (!prompt) return null;
  return (
    <Notice
      tone="amber"
      icon="sampling"
      title={t("prompt.waiting")}
      text={child ? MOOD_FACES.join(" ") : t("window.until", { when: format.time(prompt.expiresAt) })}
    >
      <Button
        kind="filled"
        icon={child ? "forward" : undefined}
        label={t("prompt.open")}
        onPress={() =>
          router.push(
            child ? `/child/prompt/${prompt.id}` : recordHref(prompt.patientId, "prompt", prompt.id),
          )
        }
      />
    </Notice>
  );
}
