import { useLocalSearchParams, useNavigation } from "expo-router";
import { useDeferredValue, useEffect, useState, type ReactNode } from "react";
import { QuestionnaireScreen } from "@/components/questionnaire/questionnaire-screen";
import { ResultScreen } from "@/components/result/result-screen";

type Params = { resume?: string; result?: string };

/** The questionnaire shows its result without waiting for the router. The address follows, for a reload. */
export default function Route(): ReactNode {
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const [opened] = useState(useLocalSearchParams<Params>());
  const [submitted, setSubmitted] = useState<string>();
  const result = useDeferredValue(submitted);
  useEffect(() => {
    if (result) navigation.setParams({ result, resume: undefined });
  }, [navigation, result]);

  return opened.result ? (
    <ResultScreen responseId={opened.result} />
  ) : (
    <QuestionnaireScreen resume={Boolean(opened.resume)} onSubmitted={setSubmitted} />
  );
}
