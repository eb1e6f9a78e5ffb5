import { localDate, twoDigits } from "@focus/core";
import DateTimePicker, { type DateTimePickerEvent } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { useInputStyles } from "./input";
import type { PickerProps } from "./picker-props";
import { Text } from "./text";
import { Touchable } from "./touchable";

const noonOf = (date: string): Date => new Date(`${date}T12:00:00`);

/** The system's picker: a dialog on Android, wheels under the field on iOS. */
export function Picker({ label, mode, value, onChange, min, max }: PickerProps): ReactNode {
  const styles = useInputStyles();
  const { scheme } = useTheme();
  const { t, format, language } = useLanguage();
  const [open, setOpen] = useState(false);
  const isDate = mode === "date";
  const shown = !value ? t("common.choose") : isDate ? format.fullDate(value) : format.timeOfDay(value);
  const start = value || (isDate ? (min ?? max ?? "2000-01-01") : "08:00");

  function toggle(): void {
    Keyboard.dismiss();
    // Wheels report only a movement, so what they open on would otherwise not count as chosen.
    if (!open && !value && Platform.OS === "ios") onChange(start);
    setOpen(!open);
  }

  function picked({ type }: DateTimePickerEvent, at?: Date): void {
    if (Platform.OS === "android") setOpen(false);
    if (type !== "set" || !at) return;
    onChange(isDate ? localDate(+at) : `${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={shown}
        aria-expanded={open}
        onPress={toggle}
        style={styles.input}
      >
        <Text kind="lead" colour={value ? "text" : "quiet"}>
          {shown}
        </Text>
      </Touchable>
      {open && (
        <DateTimePicker
          testID="picker"
          mode={mode}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          value={isDate ? noonOf(start) : new Date(`2000-01-01T${start}:00`)}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          locale={language}
          themeVariant={scheme}
          onChange={picked}
        />
      )}
    </>
  );
}
