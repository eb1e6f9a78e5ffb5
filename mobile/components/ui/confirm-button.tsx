import { useState, type ReactNode } from "react";
import { Button } from "./button";
import { ConfirmSheet } from "./sheet";

interface Props {
  label: string;
  /** What will happen. */
  text: string;
  /** The sheet's own button. */
  confirm: string;
  disabled?: boolean;
  onConfirm(): Promise<unknown>;
  children?: ReactNode;
}

/** A button for something that cannot be taken back, with the sheet that asks first. */
export function ConfirmButton({ label, ...sheet }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="link" label={label} onPress={() => setAsking(true)} />
      {asking && <ConfirmSheet {...sheet} title={label} onClose={() => setAsking(false)} />}
    </>
  );
}
