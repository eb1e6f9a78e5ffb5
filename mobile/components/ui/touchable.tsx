import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";

export interface KeyPress {
  key: string;
  preventDefault(): void;
}

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The accessible name. Nothing tappable is built without one. */
  label: string;
  onPress(): void;
  onKey?(event: KeyPress): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const PRESSED = { opacity: 0.65 };

export function Touchable({
  label,
  role = "button",
  onPress,
  onKey,
  style,
  ...rest
}: TouchableProps): ReactNode {
  // On the web only buttons answer the space bar by themselves.
  const keyboard = {
    onKeyDown(event: KeyPress): void {
      if (event.key !== " " || role === "button") return onKey?.(event);
      event.preventDefault();
      if (!rest.disabled) onPress();
    },
  };
  return (
    <Pressable
      {...keyboard}
      {...rest}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
