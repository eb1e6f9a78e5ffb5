import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Notice, Problem } from "@/components/ui/notice";
import type { FormStatus } from "@/lib/hooks/use-form";
import { useLanguage } from "@/lib/language/language";

/** The end of every form: why it failed, and its button. */
export function Submit({
  form,
  label,
  icon,
}: {
  form: FormStatus;
  label?: string;
  icon?: IconName;
}): ReactNode {
  const { t } = useLanguage();
  return (
    <>
      {form.discardRestored && (
        <Notice text={t("common.restored")}>
          <Button label={t("common.discardRestored")} onPress={form.discardRestored} />
        </Notice>
      )}
      <Problem text={form.error} />
      <Button
        kind="filled"
        icon={icon}
        label={label ?? t("common.save")}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
