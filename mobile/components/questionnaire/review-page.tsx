import { itemLabel, type Wording } from "@focus/core";
import { useEffect, useRef, type ReactNode } from "react";
import type { Text as NativeText } from "react-native";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Column } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { moveFocusTo } from "@/lib/platform/host";
import { isCrowded } from "@/lib/theme/theme";

interface Props {
  wording: Wording;
  answers: readonly number[];
  held: boolean;
  onChange(index: number): void;
}

export function ReviewPage({ wording, answers, held, onChange }: Props): ReactNode {
  const { t } = useLanguage();
  const heading = useRef<NativeText>(null);
  useEffect(() => {
    if (heading.current) moveFocusTo(heading.current);
  }, []);

  return (
    <Column>
      <Text ref={heading} level={2} colour="quiet">
        {t("questionnaire.reviewHint")}
      </Text>
      <Card gap={isCrowded() ? 16 : 0}>
        {answers.map((answer, index) => (
          <Row
            key={index}
            title={itemLabel(wording, index)}
            name={`${itemLabel(wording, index)}: ${wording.answers[answer]}`}
            disabled={held}
            onPress={() => onChange(index)}
          >
            <Text>{wording.answers[answer]}</Text>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
