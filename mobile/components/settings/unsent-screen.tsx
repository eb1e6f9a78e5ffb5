import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Empty } from "@/components/ui/empty";
import { Line } from "@/components/ui/layout";
import { Problem } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Hint, Text } from "@/components/ui/text";
import { useAction } from "@/lib/hooks/use-action";
import { useAccount, useAccountState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { refusalText } from "@/lib/language/messages";
import type { PatientCopy } from "@/lib/store/patient-copy";
import type { Write } from "@/lib/store/writes";

/** The user's own words in a write, so that they can tell which one it is. */
function contentOf({ collection, record }: Write, view: PatientCopy | undefined): string | null | undefined {
  if (collection === "tasks") return record.title;
  if (collection === "notes") return record.text;
  if (collection === "answers") return record.note;
  return collection === "completions" ? view?.tasks.find(({ id }) => id === record.taskId)?.title : null;
}

/** The entries that the server refused, each with its reason. */
export function UnsentScreen(): ReactNode {
  const { t } = useLanguage();
  const { queue } = useAccount();
  const views = useAccountState((state) => state.views);
  const refused = useAccountState((state) => state.queue).filter(({ refusal }) => refusal);
  const { run, error } = useAction();

  return (
    <Screen title={t("sync.title")} back="/">
      <Problem text={error} />
      {refused.length === 0 && <Empty icon="check" text={t("sync.noneRefused")} />}
      {refused.map((write) => {
        const view = views[write.record.patientId];
        const content = contentOf(write, view);
        return (
          <Card key={write.id} title={t(`sync.kinds.${write.collection}`)} gap={8}>
            <Hint>{[view?.patient.name, t(`sync.actions.${write.action}`)].filter(Boolean).join(" · ")}</Hint>
            {content ? <Text selectable>{content}</Text> : null}
            <Problem text={write.refusal ? refusalText(t, write.refusal) : null} />
            <Line gap={16}>
              <Button grow label={t("sync.retry")} onPress={() => run(() => queue.retry(write))} />
              <ConfirmButton
                label={t("sync.discard")}
                text={t("sync.discardText")}
                confirm={t("sync.discard")}
                onConfirm={() => queue.discard(write)}
              />
            </Line>
          </Card>
        );
      })}
    </Screen>
  );
}
