import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { Glyph } from "@/components/ui/glyph";
import type { Form } from "@/lib/hooks/use-form";
import { useLanguage } from "@/lib/language/language";
import { ChoiceField, TextField } from "./fields";
import type { GlyphName } from "./options";

/** What a task and a reward both begin with. */
export function TitleFields<T extends { title: string; icon: string }>({
  form,
  icons,
}: {
  form: Form<T>;
  icons: readonly GlyphName[];
}): ReactNode {
  const { t } = useLanguage();
  const options = icons.map((value) => ({
    value,
    label: t(`icons.${value}`),
    picture: <Glyph name={value} size={24} />,
  }));
  return (
    <>
      <TextField form={form} name={"title" as Path<T>} label={t("field.title")} autoComplete="off" />
      <ChoiceField
        form={form}
        name={"icon" as Path<T>}
        look="boxes"
        label={t("field.icon")}
        options={options}
      />
    </>
  );
}
