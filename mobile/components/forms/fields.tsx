/** The common controls, each bound to one field of a `useForm`. */
import type { ReactNode } from "react";
import { useController, type Path, type UseControllerReturn } from "react-hook-form";
import { Choices, type Look, type Option } from "@/components/ui/choices";
import { Input, Labelled, type InputProps, type Labelling } from "@/components/ui/input";
import { Picker } from "@/components/ui/picker";
import type { PickerProps } from "@/components/ui/picker-props";
import { Toggle } from "@/components/ui/toggle";
import type { Form } from "@/lib/hooks/use-form";

export interface Bound<T extends object> extends Omit<Labelling, "error"> {
  form: Form<T>;
  name: Path<T>;
}

export function useField<T extends object>(
  form: Form<T>,
  name: Path<T>,
): UseControllerReturn<T>["field"] & { error?: string } {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error?.message };
}

export function TextField<T extends object>({ form, name, ...rest }: Bound<T> & InputProps): ReactNode {
  const { ref, value, onChange, error } = useField(form, name);
  const submit = rest.multiline ? undefined : form.submit;
  return (
    <Input {...rest} ref={ref} value={value} onChangeText={onChange} onSubmitEditing={submit} error={error} />
  );
}

export const EMAIL = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "email",
} as const;
export const CODE = {
  autoCapitalize: "characters",
  autoCorrect: false,
  autoComplete: "one-time-code",
} as const;
export const PASSWORD = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "current-password",
} as const;
export const NEW_PASSWORD = { ...PASSWORD, autoComplete: "new-password" } as const;
export const PIN = { secureTextEntry: true, inputMode: "numeric", autoComplete: "off" } as const;

export function ToggleField<T extends object>({ form, name, ...labels }: Bound<T>): ReactNode {
  const { value, onChange } = useField(form, name);
  return <Toggle {...labels} value={value} onChange={onChange} />;
}

interface ChoiceProps<T extends object> extends Bound<T> {
  options: readonly Option<string | number>[];
  look?: Look;
  /** Shown while the field is null. */
  proposed?: string;
}

export function ChoiceField<T extends object>({
  form,
  name,
  options,
  look,
  proposed,
  ...labels
}: ChoiceProps<T>): ReactNode {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled {...labels} error={error}>
      <Choices
        label={labels.label}
        options={options}
        look={look}
        value={value ?? proposed}
        onChange={(next) => onChange(next)}
      />
    </Labelled>
  );
}

export function PickerField<T extends object>({
  form,
  name,
  label,
  hint,
  ...rest
}: Bound<T> & Pick<PickerProps, "mode" | "min" | "max">): ReactNode {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Picker {...rest} label={label} value={value ?? ""} onChange={(next) => onChange(next || null)} />
    </Labelled>
  );
}
