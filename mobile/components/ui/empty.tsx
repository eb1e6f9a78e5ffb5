import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { Icon, type IconName } from "./icon";
import { Pile } from "./layout";
import { Text } from "./text";

export function Empty({ icon, title, text }: { icon: IconName; title?: string; text: string }): ReactNode {
  return (
    <Pile gap={8} style={styles.middle}>
      <Icon name={icon} colour="quiet" size={32} />
      {title !== undefined && (
        <Text kind="heading" centred>
          {title}
        </Text>
      )}
      <Text colour="quiet" centred>
        {text}
      </Text>
    </Pile>
  );
}

export function Loading(): ReactNode {
  const { colours } = useTheme();
  const { t } = useLanguage();
  return <ActivityIndicator color={colours.accent} aria-label={t("common.loading")} style={styles.middle} />;
}

const styles = StyleSheet.create({ middle: { alignItems: "center", paddingVertical: 16 } });
