import type { Programme, Records } from "@focus/core";
import { useEffect, useState } from "react";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useAccountState, useNow } from "@/lib/hooks/use-runtime";
import { samplingKeptFrom } from "@/lib/store/patient-copy";

export type ProgrammeRecords = Pick<Records, "prompts" | "answers">;

/** A programme's prompts and answers: the device's if it is recent, the server's if not. Null while they load. */
export function useProgrammeRecords({
  id,
  patientId,
  startDate,
}: Programme): ProgrammeRecords | { error: unknown } | null {
  const { requests } = useAccount();
  const { view } = usePatient();
  const unreachable = useAccountState((state) => state.unreachable);
  const held = startDate >= samplingKeptFrom(useNow());
  const [fetched, setFetched] = useState<ProgrammeRecords | { error: unknown } | null>(null);

  // Tried again when the connection comes back.
  useEffect(() => {
    if (held) return;
    const params = { programmeId: id };
    Promise.all([
      requests.list("prompts", patientId, params),
      requests.list("answers", patientId, params),
    ]).then(
      ([prompts, answers]) => setFetched({ prompts: prompts.items, answers: answers.items }),
      (error: unknown) => setFetched({ error }),
    );
  }, [held, unreachable, id, patientId, requests]);

  if (!held) return fetched;
  return {
    prompts: view.prompts.filter(({ programmeId }) => programmeId === id),
    answers: view.answers.filter(({ programmeId }) => programmeId === id),
  };
}
