import { useState, type ReactNode } from "react";
import { Input } from "@/components/ui/input";
import { useField, type Bound } from "./fields";

/** Only digits make a number: "1.5" and "1e1" are refused, not guessed at. */
function numberIn(typed: string): number {
  const digits = typed.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function NumberField<T extends object>({ form, name, ...labels }: Bound<T>): ReactNode {
  const { ref, value, onChange, error } = useField(form, name);
  const [typed, setTyped] = useState("");
  return (
    <Input
      {...labels}
      ref={ref}
      inputMode="numeric"
      value={Object.is(numberIn(typed), value) ? typed : String(value)}
      error={error}
      onSubmitEditing={form.submit}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}
