import { availabilityOf } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { SyncMark } from "@/components/shell/sync-mark";
import { Button, IconButton } from "@/components/ui/button";
import { Empty, Loading } from "@/components/ui/empty";
import { Line, Pile } from "@/components/ui/layout";
import { Frame, Title, useScreenStyles } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccountState, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { draftFor } from "@/lib/store/drafts";
import { membershipOf, openPrompt } from "@/lib/store/selectors";
import { PatientCard, type Waiting } from "./patient-card";

export function PatientListScreen(): ReactNode {
  const { column, content } = useScreenStyles();
  const { t } = useLanguage();
  const now = useNow();
  const user = useAccountState((state) => state.user);
  const views = useAccountState((state) => state.views);
  const begun = useAccountState(
    useShallow((state) => Object.values(state.views).filter((view) => draftFor(state.drafts, view, now))),
  );

  const cards = Object.values(views)
    .map((view) => {
      const waiting: Waiting = begun.includes(view)
        ? "draft"
        : availabilityOf(user.id, view, now).open
          ? "window"
          : openPrompt(view, { userId: user.id, child: false }, now) && "prompt";
      return { id: view.patient.id, patient: view.patient, me: membershipOf(view, user.id), waiting };
    })
    .sort((a, b) => Number(!a.waiting) - Number(!b.waiting) || a.patient.name.localeCompare(b.patient.name));

  const header = (
    <Pile gap={0} style={styles.header}>
      <Line spread>
        <Title text={t("patients.title")} large />
        <Line>
          <SyncMark />
          <IconButton label={t("settings.title")} icon="settings" onPress={() => router.push("/settings")} />
        </Line>
      </Line>
      <Text kind="greeting" colour="quiet">
        {t("patients.greeting", { name: user.displayName })}
      </Text>
    </Pile>
  );

  return (
    <Frame title={t("patients.title")}>
      <FlatList
        data={cards}
        renderItem={({ item }) => <PatientCard patient={item.patient} me={item.me} waiting={item.waiting} />}
        ListHeaderComponent={header}
        ListEmptyComponent={NoPatients}
        initialNumToRender={8}
        contentContainerStyle={[column, content, styles.rows]}
      />
      <Line gap={12} style={[column, styles.footer]}>
        <Button grow kind="filled" icon="add" label={t("patients.add")} onPress={() => router.push("/add")} />
        <Button grow label={t("join.title")} onPress={() => router.push("/join")} />
      </Line>
    </Frame>
  );
}

function NoPatients(): ReactNode {
  const { t } = useLanguage();
  const listed = useAccountState((state) => state.listed);
  const unreachable = useAccountState((state) => state.unreachable);
  return (
    <Pile style={styles.middle}>
      {listed ? (
        <Empty icon="team" title={t("patients.emptyTitle")} text={t("patients.empty")} />
      ) : unreachable ? (
        <Empty icon="offline" text={t("sync.notLoaded")} />
      ) : (
        <Loading />
      )}
    </Pile>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8, paddingBottom: 4 },
  rows: { gap: 0 },
  middle: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 16 },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
});
