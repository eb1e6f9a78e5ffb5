import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { useEffect, useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Problem } from "@/components/ui/notice";
import { Toggle } from "@/components/ui/toggle";
import { useAction } from "@/lib/hooks/use-action";
import { useAccount, useAccountState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

/** Off until an owner turns it on here: the device cannot tell whose face or finger it saw. */
export function DeviceUnlockToggle(): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const allowed = useAccountState(({ lock }) => lock.deviceUnlock);
  const ownsChild = useAccountState(({ views }) =>
    Object.values(views).some(({ patient }) => patient.childPinHash),
  );
  const [enrolled, setEnrolled] = useState(false);
  useEffect(
    () => void getEnrolledLevelAsync().then((level) => setEnrolled(level !== SecurityLevel.NONE)),
    [],
  );

  if (!enrolled || !ownsChild) return null;
  return (
    <Toggle
      label={t("child.deviceUnlock")}
      hint={t("child.deviceUnlockHint")}
      value={allowed}
      onChange={(value) => void childMode.allowDeviceUnlock(value)}
    />
  );
}

export function DeviceUnlockButton(): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const allowed = useAccountState(({ lock }) => lock.deviceUnlock);
  const { run, error } = useAction();

  async function unlock(): Promise<void> {
    const { success } = await authenticateAsync({ promptMessage: t("child.exit") });
    if (success) await childMode.leaveWithDeviceUnlock();
  }

  if (!allowed) return null;
  return (
    <>
      <Button label={t("child.useDeviceUnlock")} onPress={() => run(unlock)} />
      <Problem text={error} />
    </>
  );
}
