import type { ReactNode } from "react";
import { View } from "react-native";
import { useField, type Bound } from "@/components/forms/fields";
import { OptionFace, useChoiceStyles } from "@/components/ui/choices";
import { Labelled } from "@/components/ui/input";
import { Touchable } from "@/components/ui/touchable";
import { useLanguage } from "@/lib/language/language";

/** Weekday numbers from Monday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function WeekdaysField<T extends object>({ form, name, label }: Bound<T>): ReactNode {
  const styles = useChoiceStyles();
  const { format } = useLanguage();
  const { value, onChange, error } = useField(form, name);
  const days: number[] = value;
  return (
    <Labelled label={label} error={error}>
      <View role="group" aria-label={label} style={styles.group}>
        {WEEK.map((day) => {
          const chosen = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              label={format.weekday(day, "long")}
              aria-checked={chosen}
              onPress={() => onChange(chosen ? days.filter((each) => each !== day) : [...days, day])}
              style={[styles.option, styles.chips, chosen && styles.chosen]}
            >
              <OptionFace look="chips" label={format.weekday(day, "short")} chosen={chosen} />
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}
