import { LIMITS, localDate, RECURRENCES, taskInput, type Task } from "@focus/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChoiceField, PickerField, ToggleField, useField } from "@/components/forms/fields";
import { NumberField } from "@/components/forms/number-field";
import { TASK_ICONS } from "@/components/forms/options";
import { Submit } from "@/components/forms/submit";
import { TitleFields } from "@/components/forms/title-fields";
import { MissingScreen } from "@/components/shell/missing";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Screen } from "@/components/ui/screen";
import { Hint } from "@/components/ui/text";
import { changedFields } from "@/lib/changed-fields";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { goBack, patientHref } from "@/lib/routes";
import type { TaskFields } from "@/lib/store/entries";
import { WeekdaysField } from "./weekdays-field";

/** `taskId` is a task's id, or `new`. */
export function TaskScreen({ taskId }: { taskId: string }): ReactNode {
  const { t } = useLanguage();
  const { view } = usePatient();
  const task = view.tasks.find(({ id }) => id === taskId);
  if (task || taskId === "new") return <TaskForm task={task} />;
  return (
    <MissingScreen
      title={t("tasks.edit")}
      text={t("errors.deleted")}
      back={patientHref(view.patient.id, "tasks")}
    />
  );
}

const BLANK = {
  title: "",
  icon: "star",
  recurrence: "daily",
  timeOfDay: null,
  points: 1,
  active: true,
} as const;

function TaskForm({ task }: { task?: Task }): ReactNode {
  const { t } = useLanguage();
  const { entries } = useAccount();
  const patientId = usePatient().view.patient.id;
  const today = localDate(useNow());
  const [opened] = useState<TaskFields>(task ?? { ...BLANK, weekdays: [], anchorDate: today });
  const back = patientHref(patientId, "tasks");

  const form = useForm({
    schema: taskInput,
    defaults: opened,
    keepAs: task?.id ?? `task/${patientId}`,
    async save(fields) {
      await (task
        ? entries.editTask(task, changedFields(opened, fields))
        : entries.addTask(patientId, fields));
      goBack(back);
    },
  });
  const recurrence = useWatch({ control: form.control, name: "recurrence" });
  const time = useField(form, "timeOfDay");

  return (
    <Screen title={t(task ? "tasks.edit" : "tasks.add")} back={back}>
      <Card>
        <TitleFields form={form} icons={TASK_ICONS} />
        <ChoiceField
          form={form}
          name="recurrence"
          label={t("tasks.repeats")}
          options={RECURRENCES.map((value) => ({ value, label: t(`recurrence.${value}`) }))}
        />
        {recurrence !== "daily" && <WeekdaysField form={form} name="weekdays" label={t("tasks.weekdays")} />}
        <PickerField
          form={form}
          name="anchorDate"
          mode="date"
          label={t("tasks.starts")}
          hint={recurrence === "biweekly" ? t("tasks.biweeklyHint") : undefined}
        />
        <PickerField
          form={form}
          name="timeOfDay"
          mode="time"
          label={t("tasks.time")}
          hint={t("common.optional")}
        />
        {time.value !== null && (
          <Button kind="link" label={t("tasks.noTime")} onPress={() => time.onChange(null)} />
        )}
        <NumberField
          form={form}
          name="points"
          label={t("points.label")}
          hint={t("points.range", { limit: LIMITS.taskPoints })}
        />
        {task && (
          <ToggleField form={form} name="active" label={t("field.active")} hint={t("tasks.activeHint")} />
        )}
        <Hint>{t("readers.team")}</Hint>
      </Card>
      <Submit form={form} />
      {task && (
        <ConfirmButton
          label={t("tasks.remove")}
          text={t("tasks.removeText")}
          confirm={t("common.remove")}
          onConfirm={() => entries.removeTask(task).then(() => goBack(back))}
        />
      )}
    </Screen>
  );
}
