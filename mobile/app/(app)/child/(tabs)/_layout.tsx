import type { ReactNode } from "react";
import { ChildScope } from "@/components/child/child-scope";
import { AppTabs } from "@/components/shell/tab-bar";

const ROUTES = ["index", "rewards"];

export default function ChildTabs(): ReactNode {
  return (
    <ChildScope>
      <AppTabs routes={ROUTES} />
    </ChildScope>
  );
}
