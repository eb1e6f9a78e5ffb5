import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles, useTheme } from "@/lib/theme/theme";
import { Pile } from "./layout";
import { Hint, Text } from "./text";

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export function Labelled({ label, hint, error, children }: Labelling & { children: ReactNode }): ReactNode {
  return (
    <Pile gap={6}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? <Hint colour="error" role="alert">{`${label}: ${error}`}</Hint> : hint && <Hint>{hint}</Hint>}
    </Pile>
  );
}

export type InputProps = Labelling & TextInputProps & { ref?: Ref<TextInput> };

export function Input({ label, hint, error, ...rest }: InputProps): ReactNode {
  const styles = useInputStyles();
  const { type } = useTheme();
  const validity = { "aria-invalid": Boolean(error) };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        {...validity}
        {...rest}
        aria-label={label}
        style={[type.lead, styles.input, rest.multiline && styles.tall, Boolean(error) && styles.invalid]}
      />
    </Labelled>
  );
}

export const useInputStyles = themedStyles(({ colours, shape }) => ({
  input: {
    minHeight: shape.target + 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: shape.control,
    backgroundColor: colours.card,
  },
  tall: { minHeight: 104, textAlignVertical: "top" },
  invalid: { borderColor: colours.error },
}));
