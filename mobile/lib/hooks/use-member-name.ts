import { useLanguage } from "../language/language";
import { membershipOf } from "../store/selectors";
import { usePatient } from "./use-patient";

/** Names the author of a record. Someone who has left the team has no name. */
export function useMemberName(): (userId: string) => string {
  const { view, me } = usePatient();
  const { t } = useLanguage();
  return (userId) =>
    userId === me.userId ? t("team.you") : (membershipOf(view, userId)?.displayName ?? t("team.former"));
}
