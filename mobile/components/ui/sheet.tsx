import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAction } from "@/lib/hooks/use-action";
import { useLanguage } from "@/lib/language/language";
import { themedStyles } from "@/lib/theme/theme";
import { COLUMN_WIDTH } from "@/lib/theme/tokens";
import { Button, IconButton } from "./button";
import { Line } from "./layout";
import { Problem } from "./notice";
import { Rise } from "./rise";
import { Text } from "./text";

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + 16 }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Rise style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + 20 }]}
          >
            <Line>
              <Text kind="heading" level={2} grow>
                {title}
              </Text>
              <IconButton label={t("common.close")} icon="close" onPress={onClose} />
            </Line>
            {children}
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  text: string;
  confirm: string;
  disabled?: boolean;
  onConfirm(): Promise<unknown>;
}

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({
  title,
  text,
  confirm,
  disabled,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactNode {
  const { t } = useLanguage();
  const { run, busy, error } = useAction();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      {children}
      <Problem text={error} />
      <Button
        kind="danger"
        label={confirm}
        busy={busy}
        disabled={disabled}
        onPress={() => run(() => onConfirm().then(onClose))}
      />
      <Button label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colours.card,
  },
  content: { paddingHorizontal: 20, paddingTop: 12, gap: 16 },
}));
