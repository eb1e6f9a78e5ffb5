import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PromptScreen } from "@/components/sampling/prompt-screen";

export default function Route(): ReactNode {
  const { promptId } = useLocalSearchParams<{ promptId: string }>();
  return <PromptScreen key={promptId} promptId={promptId} />;
}
