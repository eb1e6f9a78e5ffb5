import { useEffect, useState } from "react";
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldErrors,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";
import { useLanguage } from "../language/language";
import { issueText } from "../language/messages";
import { useAction } from "./use-action";
import { useDeviceState } from "./use-runtime";

export interface FormStatus {
  submit(): void;
  busy: boolean;
  error: string | null;
  /** Set when the form opened with what was typed earlier: puts the saved values back. */
  discardRestored: (() => void) | null;
}

export interface Form<T extends object> extends FormStatus, Pick<UseFormReturn<T>, "control" | "setValue"> {}

interface Options<T extends object> {
  /** Checks and cleans the values. Fields that it does not name are passed on as they are. */
  schema: ZodType<object>;
  defaults: T;
  /** Under this name, what was typed survives closing the form, until it is saved. */
  keepAs?: string;
  save(values: T): Promise<unknown>;
}

export function useForm<T extends object>({ schema, defaults, keepAs, save }: Options<T>): Form<T> {
  const { t } = useLanguage();
  const unsaved = useDeviceState((state) => state.account?.unsavedForms);
  const [restored, setRestored] = useState(() => keepAs && unsaved?.get(keepAs));
  const { run, busy, error } = useAction();

  const { control, setValue, handleSubmit, subscribe, reset } = useHookForm<T>({
    defaultValues: { ...defaults, ...restored } as DefaultValues<T>,
    resolver(values) {
      const result = schema.safeParse(values);
      if (result.success) return { values: { ...values, ...result.data }, errors: {} };
      const errors = result.error.issues.map((issue) => [issue.path[0], { message: issueText(t, issue) }]);
      return { values: {}, errors: Object.fromEntries(errors.reverse()) as FieldErrors<T> };
    },
  });

  useEffect(() => {
    if (!keepAs) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values, type }) => type === "change" && unsaved?.set(keepAs, values),
    });
  }, [keepAs, subscribe, unsaved]);

  const forget = (): void => void (keepAs && unsaved?.delete(keepAs));
  const discard = (): void => {
    reset(defaults);
    forget();
    setRestored(undefined);
  };

  return {
    control,
    setValue,
    busy,
    error,
    submit: () => run(handleSubmit((values) => save(values).then(forget))),
    discardRestored: restored ? discard : null,
  };
}
