import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TaskScreen } from "@/components/tasks/task-screen";

export default function Route(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <TaskScreen key={taskId} taskId={taskId} />;
}
