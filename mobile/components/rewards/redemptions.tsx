import type { Redemption, RedemptionPatch } from "@focus/core";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Line, Pile } from "@/components/ui/layout";
import { Problem } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useAction } from "@/lib/hooks/use-action";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

const LOOKS = {
  approved: { tone: "good", icon: "check" },
  declined: { tone: "plain", icon: "close" },
} as const;

/** The requests that wait for an owner or, without `waiting`, those lately decided. */
export function Redemptions({ waiting = false }: { waiting?: boolean }): ReactNode {
  const { t, format } = useLanguage();
  const { view, manages } = usePatient();
  const { requests } = useAccount();
  const { run, error } = useAction();
  const listed = view.redemptions
    .filter(({ state }) => (state === "requested") === waiting)
    .sort((a, b) => b.requestedAt.localeCompare(a.requestedAt));
  if (listed.length === 0) return null;

  const decision = (redemption: Redemption, state: RedemptionPatch["state"], label: string): ReactNode => (
    <Button
      grow
      label={label}
      name={`${label}: ${redemption.title}`}
      onPress={() => run(() => requests.update("redemptions", redemption, { state }))}
    />
  );

  return (
    <Card title={t(waiting ? "rewards.waiting" : "rewards.earlier")} gap={10}>
      {listed.map((each) => (
        <Pile key={each.id} gap={8}>
          <Row
            title={each.title}
            detail={`${t("points.count", { count: each.cost })} · ${format.date(each.requestedAt)}`}
          >
            {each.state !== "requested" && (
              <Badge {...LOOKS[each.state]} text={t(`rewards.state.${each.state}`)} />
            )}
          </Row>
          {waiting && manages && (
            <Line>
              {decision(each, "approved", t("rewards.approve"))}
              {decision(each, "declined", t("rewards.decline"))}
            </Line>
          )}
        </Pile>
      ))}
      <Problem text={error} />
    </Card>
  );
}
