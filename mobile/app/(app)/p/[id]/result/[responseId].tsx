import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ResultScreen } from "@/components/result/result-screen";

export default function Route(): ReactNode {
  const { responseId } = useLocalSearchParams<{ responseId: string }>();
  return <ResultScreen key={responseId} responseId={responseId} />;
}
