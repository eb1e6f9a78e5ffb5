import { localDate, tasksDueOn, type Task } from "@focus/core";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty";
import { Problem } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { TickBox } from "@/components/ui/toggle";
import { useAction } from "@/lib/hooks/use-action";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { feelChoice, feelSuccess } from "@/lib/platform/haptics";

export function TodayTasks(): ReactNode {
  const { t, format } = useLanguage();
  const { view, manages } = usePatient();
  const today = localDate(useNow());
  const due = tasksDueOn(view.tasks, today);
  const done = new Set(
    view.completions.filter((each) => each.occurrenceDate === today).map(({ taskId }) => taskId),
  );

  return (
    <Card title={format.weekdayAndDate(today)} gap={10}>
      {due.length === 0 && (
        <Empty
          icon="tasks"
          text={t(manages && view.tasks.length === 0 ? "today.addTasks" : "today.noTasks")}
        />
      )}
      {due.map((task) => (
        <Occurrence key={task.id} task={task} done={done.has(task.id)} />
      ))}
    </Card>
  );
}

function Occurrence({ task, done }: { task: Task; done: boolean }): ReactNode {
  const { t, format } = useLanguage();
  const { entries } = useAccount();
  const { run, error } = useAction();
  const detail = [
    task.timeOfDay && format.timeOfDay(task.timeOfDay),
    t("points.count", { count: task.points }),
  ];
  return (
    <>
      <Row
        role="checkbox"
        aria-checked={done}
        glyph={task.icon}
        title={task.title}
        name={task.title}
        detail={detail.filter(Boolean).join(" · ")}
        end={<TickBox ticked={done} />}
        onPress={() => run(() => entries.setDone(task, !done).then(done ? feelChoice : feelSuccess))}
      />
      <Problem text={error} />
    </>
  );
}
