import { LIMITS, rewardInput, type Reward } from "@focus/core";
import { useState, type ReactNode } from "react";
import { ToggleField } from "@/components/forms/fields";
import { NumberField } from "@/components/forms/number-field";
import { REWARD_ICONS } from "@/components/forms/options";
import { Submit } from "@/components/forms/submit";
import { TitleFields } from "@/components/forms/title-fields";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Sheet } from "@/components/ui/sheet";
import { Hint } from "@/components/ui/text";
import { changedFields } from "@/lib/changed-fields";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

const BLANK = { title: "", icon: "gift", cost: 10, active: true };

export function RewardSheet({ reward, onClose }: { reward?: Reward; onClose(): void }): ReactNode {
  const { t } = useLanguage();
  const { requests, newId } = useAccount();
  const patientId = usePatient().view.patient.id;
  const [id] = useState(newId);
  const form = useForm({
    schema: rewardInput,
    defaults: reward ?? BLANK,
    keepAs: reward?.id ?? `reward/${patientId}`,
    save: (fields) =>
      (reward
        ? requests.update("rewards", reward, changedFields(reward, { ...reward, ...fields }))
        : requests.create("rewards", patientId, { ...fields, id })
      ).then(onClose),
  });

  return (
    <Sheet title={t(reward ? "rewards.edit" : "rewards.add")} onClose={onClose}>
      <TitleFields form={form} icons={REWARD_ICONS} />
      <NumberField
        form={form}
        name="cost"
        label={t("rewards.cost")}
        hint={t("points.range", { limit: LIMITS.rewardCost })}
      />
      {reward && (
        <ToggleField form={form} name="active" label={t("field.active")} hint={t("rewards.activeHint")} />
      )}
      <Hint>{t("readers.team")}</Hint>
      <Submit form={form} />
      {reward && (
        <ConfirmButton
          label={t("rewards.remove")}
          text={t("rewards.removeText")}
          confirm={t("common.remove")}
          onConfirm={() => requests.remove("rewards", reward).then(onClose)}
        />
      )}
    </Sheet>
  );
}
