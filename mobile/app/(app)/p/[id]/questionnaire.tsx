import { useLocalSearchParams, useNavigation } from "expo-router";
import { useDeferredValue, useEffect, useState, type ReactNode } from "react";
import { QuestionnaireScreen } from "@/components/questionnaire/questionnaire-screen";
import { ResultScreen } from "@/components/result/result-screen";

type Params = { resume?: string; result?: string };

/** The result takes the questionnaire's place without waiting for the router. The address follows, for a reload. */
export default function Route(): ReactNode {
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const params = useLocalSearchParams<Params>();
  const [result, setResult] = useState(params.result);
  const painted = useDeferredValue(result);
  useEffect(() => {
    if (painted) navigation.setParams({ result: painted, resume: undefined });
  }, [navigation, painted]);

  return result ? (
    <ResultScreen responseId={result} />
  ) : (
    <QuestionnaireScreen resume={Boolean(params.resume)} onSubmitted={setResult} />
  );
}
