import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { QuestionnaireScreen } from "@/components/questionnaire/questionnaire-screen";

export default function Route(): ReactNode {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  return <QuestionnaireScreen resume={Boolean(resume)} />;
}
