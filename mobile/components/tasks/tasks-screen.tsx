import { byTimeOfDay, LIMITS, type Task } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Balance } from "@/components/rewards/balance";
import { TabScreen } from "@/components/shell/tab-screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { recordHref } from "@/lib/routes";
import { WEEK } from "./weekdays-field";

export function TasksScreen(): ReactNode {
  const { t, format } = useLanguage();
  const { view, manages } = usePatient();
  const tasks = [...view.tasks].sort(byTimeOfDay);
  const active = tasks.filter((task) => task.active);
  const paused = tasks.filter((task) => !task.active);
  const full = active.length >= LIMITS.activeTasks;
  const open = (id: string): void => router.push(recordHref(view.patient.id, "task", id));

  function rowOf(task: Task): ReactNode {
    const days = WEEK.filter((day) => task.weekdays.includes(day)).map((day) => format.weekday(day, "short"));
    const detail = [
      t(`recurrence.${task.recurrence}`),
      task.recurrence !== "daily" && days.join(", "),
      task.timeOfDay && format.timeOfDay(task.timeOfDay),
      t("points.count", { count: task.points }),
    ];
    return (
      <Row
        key={task.id}
        glyph={task.icon}
        title={task.title}
        detail={detail.filter(Boolean).join(" · ")}
        onPress={manages ? () => open(task.id) : undefined}
      />
    );
  }

  return (
    <TabScreen title={t("tabs.tasks")}>
      <Card title={t("tasks.active", { number: active.length, limit: LIMITS.activeTasks })} gap={10}>
        {active.length === 0 && (
          <Empty icon="tasks" text={t(manages ? "tasks.empty" : "tasks.emptyForHelper")} />
        )}
        {active.map(rowOf)}
      </Card>
      {manages && full && <Notice text={t("errors.task_limit")} />}
      {manages && (
        <Button kind="filled" icon="add" label={t("tasks.add")} disabled={full} onPress={() => open("new")} />
      )}
      <Balance opensRewards />
      {manages && paused.length > 0 && (
        <Card title={t("tasks.paused")} gap={10}>
          {paused.map(rowOf)}
        </Card>
      )}
    </TabScreen>
  );
}
