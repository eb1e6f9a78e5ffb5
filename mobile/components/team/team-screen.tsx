import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { TabScreen } from "@/components/shell/tab-screen";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { usePatient } from "@/lib/hooks/use-patient";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { InviteCard, InviteSheet } from "./invites";
import { MemberSheet } from "./member-sheet";

export function TeamScreen(): ReactNode {
  const { t } = useLanguage();
  const { view, me, manages } = usePatient();
  const now = useNow();
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const members = [...view.memberships].sort((a, b) => a.joinedAt.localeCompare(b.joinedAt));
  const opened = members.find(({ id }) => id === openId);
  const invites = view.invites.filter(({ usedBy, expiresAt }) => !usedBy && Date.parse(expiresAt) > now);

  return (
    <TabScreen title={t("tabs.team")}>
      <Card title={t("team.members")} gap={10}>
        {members.map((member) => {
          const title = member.id === me.id ? `${member.displayName} (${t("team.you")})` : member.displayName;
          const role = t(`role.${member.role}`);
          const detail = [
            t(`setting.${member.setting}`),
            member.isPatient && t("team.patient"),
            member.role === "helper" && member.canViewResults && t("team.seesResults"),
          ]
            .filter(Boolean)
            .join(" · ");
          return (
            <Row
              key={member.id}
              icon="person"
              title={title}
              detail={detail}
              name={`${title}, ${role}, ${detail}`}
              onPress={manages || member.id === me.id ? () => setOpenId(member.id) : undefined}
            >
              <Badge text={role} />
            </Row>
          );
        })}
      </Card>
      {manages && (
        <>
          <Button kind="filled" icon="add" label={t("invite.title")} onPress={() => setInviting(true)} />
          {invites
            .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt))
            .map((invite) => (
              <InviteCard key={invite.id} invite={invite} />
            ))}
          <Card>
            <Row
              icon="edit"
              title={t("patient.edit")}
              onPress={() => router.push(patientHref(view.patient.id, "edit"))}
            />
          </Card>
        </>
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(null)} />}
    </TabScreen>
  );
}
