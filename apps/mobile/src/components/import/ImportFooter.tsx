import type { ParsedImport } from "@minutebook/domain/csv/importRecords";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useActions } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { useColors } from "../../theme/useColors";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { ProgressBar } from "../common/ProgressBar";
import { ScreenFooter } from "../common/Screen";
import { useToast } from "../common/useToast";

type ImportFooterProps = { parsedImport: ParsedImport | undefined; logCount: number };

export function ImportFooter({ parsedImport, logCount }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const showToast = useToast();
  const { importRecords } = useActions();
  const [status, setStatus] = useState<"idle" | "pending" | "failed" | "saved">("idle");
  const [percent, setPercent] = useState(0);
  const isPending = status === "pending";
  const logs = t("common.logCount", { count: logCount });

  // The transaction cannot be cancelled, so the screen stays open until it ends.
  usePreventRemove(isPending, () => showToast(t("csv.importing", { percent })));
  useEffect(() => {
    if (status === "saved") navigation.goBack();
  }, [status, navigation]);

  async function runImport(): Promise<void> {
    if (!parsedImport) return;
    setPercent(0);
    setStatus("pending");
    const result = await importRecords(parsedImport, (insertedCount) =>
      setPercent(Math.floor((insertedCount * 100) / logCount)),
    );
    setStatus(result.status === "saved" ? "saved" : "failed");
    if (result.status === "saved") showToast(t("csv.imported", { logs }));
  }

  function getLabel(): string {
    if (!parsedImport) return t("csv.answerFirst");
    if (logCount === 0) return t("csv.nothingToImport");
    return isPending ? t("csv.importing", { percent }) : t("csv.confirm", { logs });
  }

  return (
    <ScreenFooter>
      {status === "failed" && <ErrorText message={t("errors.saveFailed")} />}
      {isPending && (
        <View
          accessible
          role="progressbar"
          aria-label={t("csv.import")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressBar percent={percent} color={colors.accent} />
        </View>
      )}
      <Button
        label={getLabel()}
        disabled={logCount === 0 || isPending}
        onPress={runImport}
        testID={testIds.import.confirm}
      />
    </ScreenFooter>
  );
}
