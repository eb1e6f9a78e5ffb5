import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";

/** Says when the device holds something that the server does not have yet. */
export function SyncMark(): ReactNode {
  const { t } = useLanguage();
  const { child, shape } = useTheme();
  const refused = useAccountState(({ queue }) => queue.filter(({ refusal }) => refusal).length);
  const waiting = useAccountState(({ queue }) => queue.some(({ refusal }) => !refusal));
  const unreachable = useAccountState((state) => state.unreachable);

  if (refused > 0 && !child) {
    const label = t("sync.refused", { number: refused });
    return (
      <Touchable
        label={label}
        onPress={() => router.push("/unsent")}
        style={{ minHeight: shape.target, justifyContent: "center" }}
      >
        <Badge tone="error" icon="alert" text={label} />
      </Touchable>
    );
  }
  const text = unreachable ? t(waiting ? "sync.later" : "sync.offline") : waiting && t("sync.syncing");
  return (
    <View role="status" style={{ flexShrink: 1 }}>
      {text && <Badge icon={unreachable ? "offline" : "sync"} text={text} />}
    </View>
  );
}
