import { countLogs } from "@minutebook/domain/log/logQueries";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions, useInitialState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { ActionRow } from "../common/ActionRow";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { useFailureToast } from "../common/useFailureToast";
import { useToast } from "../common/useToast";

/** Prevents one double tap from passing both confirmations. */
const FINAL_CONFIRM_DELAY_MS = 500;

type DeleteAllDialogProps = { onConfirm(): void; onCancel(): void };

function DeleteAllDialog({ onConfirm, onCancel }: DeleteAllDialogProps): ReactNode {
  const { t } = useTranslation();
  const { subjects, logIndex } = useInitialState();
  const [step, setStep] = useState<"first" | "finalDisabled" | "final">("first");

  useEffect(() => {
    if (step !== "finalDisabled") return;
    const timeoutId = setTimeout(() => setStep("final"), FINAL_CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [step]);

  if (step === "first") {
    return (
      <ConfirmDialog
        title={t("settings.deleteAllTitle")}
        message={t("settings.deleteAllMessage", {
          subjects: t("common.subjectCount", { count: subjects.length }),
          logs: t("common.logCount", { count: countLogs(logIndex) }),
        })}
        confirmLabel={t("common.delete")}
        onConfirm={() => setStep("finalDisabled")}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t("settings.deleteAllFinalTitle")}
      message={t("settings.deleteAllFinalMessage")}
      confirmLabel={t("settings.deleteAllConfirm")}
      isConfirmDisabled={step === "finalDisabled"}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  const reportFailure = useFailureToast();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData(): Promise<void> {
    setIsConfirming(false);
    const isDeleted = await reportFailure(deleteAllData());
    if (isDeleted) showToast(t("settings.deleted"));
  }

  return (
    <>
      <ActionRow
        icon={Trash}
        tone="danger"
        title={t("settings.deleteAll")}
        onPress={() => setIsConfirming(true)}
        testID={testIds.settings.deleteAll}
      />
      {isConfirming && (
        <DeleteAllDialog onConfirm={deleteData} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
