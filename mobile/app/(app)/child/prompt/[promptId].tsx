import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChildScope } from "@/components/child/child-scope";
import { PromptScreen } from "@/components/sampling/prompt-screen";

export default function Route(): ReactNode {
  const { promptId } = useLocalSearchParams<{ promptId: string }>();
  return (
    <ChildScope>
      <PromptScreen key={promptId} promptId={promptId} />
    </ChildScope>
  );
}
