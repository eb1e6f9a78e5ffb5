import type { ReactNode } from "react";
import { AppTabs } from "@/components/shell/tab-bar";

const ROUTES = ["index", "tasks", "assessments", "sampling", "team"];

export default function PatientTabs(): ReactNode {
  return <AppTabs routes={ROUTES} />;
}
