import { router } from "expo-router";
import { useEffect } from "react";
import { useRuntime } from "@/lib/hooks/use-runtime";
import { targetOf } from "@/lib/notifications/planner";
import { patientHref, recordHref } from "@/lib/routes";
import type { Account } from "@/lib/store/account";

/** Opens what a tapped notification is about. In child mode, only that child's prompts open. */
export function useNotificationTaps(account: Account): void {
  const { notifier } = useRuntime().device.ports;
  useEffect(
    () =>
      notifier.onOpen((id) => {
        const { kind, patientId, recordId } = targetOf(id);
        const child = account.store.getState().lock.patientId;
        if (!child) {
          const href =
            kind === "prompt"
              ? recordHref(patientId, kind, recordId)
              : patientHref(patientId, "questionnaire");
          router.push(href, { withAnchor: true });
        } else if (kind === "prompt" && patientId === child) router.push(`/child/prompt/${recordId}`);
      }),
    [account, notifier],
  );
}
