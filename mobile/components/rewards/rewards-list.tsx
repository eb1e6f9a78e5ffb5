import type { Reward } from "@focus/core";
import { useState, type ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty";
import { Problem } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useAction } from "@/lib/hooks/use-action";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { Balance } from "./balance";
import { Redemptions } from "./redemptions";
import { RewardSheet } from "./reward-sheet";

/** The content of the Rewards screen, for adults and in child mode. */
export function RewardsList(): ReactNode {
  const { t } = useLanguage();
  const { view, manages } = usePatient();
  const [editing, setEditing] = useState<Reward | "new" | null>(null);
  const rewards = view.rewards
    .filter(({ active }) => active || manages)
    .sort((a, b) => a.cost - b.cost || a.title.localeCompare(b.title));

  return (
    <>
      <Balance />
      <Redemptions waiting />
      <Card>
        {rewards.length === 0 && (
          <Empty icon="rewards" text={t(manages ? "rewards.empty" : "rewards.emptyForOthers")} />
        )}
        {rewards.map((reward) => (
          <RewardRow
            key={reward.id}
            reward={reward}
            onEdit={manages ? () => setEditing(reward) : undefined}
          />
        ))}
      </Card>
      {manages && (
        <Button kind="filled" icon="add" label={t("rewards.add")} onPress={() => setEditing("new")} />
      )}
      <Redemptions />
      {editing && (
        <RewardSheet reward={editing === "new" ? undefined : editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

function RewardRow({ reward, onEdit }: { reward: Reward; onEdit?(): void }): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { view } = usePatient();
  const { requests, newId } = useAccount();
  const { run, busy, error } = useAction();
  const [id, setId] = useState(newId);
  const { title, cost, patientId } = reward;
  const asked = view.redemptions.some(
    ({ rewardId, state }) => rewardId === reward.id && state === "requested",
  );

  async function redeem(): Promise<void> {
    await requests.create("redemptions", patientId, { id, rewardId: reward.id });
    setId(newId());
  }

  return (
    <>
      <Row
        glyph={reward.icon}
        title={title}
        detail={t("points.count", { count: cost })}
        end={onEdit && <IconButton label={t("rewards.editNamed", { title })} icon="edit" onPress={onEdit} />}
      >
        {asked || !reward.active ? (
          <Badge
            text={t(asked ? "rewards.state.requested" : "rewards.hidden")}
            icon={asked ? "clock" : undefined}
          />
        ) : (
          <Button
            label={t("rewards.redeem")}
            name={`${t("rewards.redeem")}: ${title}`}
            icon={child ? "rewards" : undefined}
            grow={child}
            disabled={view.patient.pointsBalance < cost}
            busy={busy}
            onPress={() => run(redeem)}
          />
        )}
      </Row>
      <Problem text={error} />
    </>
  );
}
