import { router, type Href } from "expo-router";

type PatientPage =
  "tasks" | "assessments" | "sampling" | "team" | "edit" | "questionnaire" | "rewards" | "notes";

export const patientHref = (id: string, page?: PatientPage): Href => (page ? `/p/${id}/${page}` : `/p/${id}`);

export const recordHref = (id: string, kind: "result" | "task" | "prompt", recordId: string): Href =>
  `/p/${id}/${kind}/${recordId}`;

/** A page opened by its address has nothing behind it. */
export function goBack(otherwise: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
