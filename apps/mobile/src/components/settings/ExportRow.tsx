import { toLocalDate } from "@minutebook/domain/date/localTime";
import { formatShortDate } from "@minutebook/i18n/dateLabels";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions, useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { ActionRow } from "../common/ActionRow";
import { useToast } from "../common/useToast";

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { exportCsv } = useActions();
  const showToast = useToast();
  const hasLogs = useAppState((state) => state.logIndex.days.length > 0);
  const lastExportAt = useAppState((state) => state.settings.lastExportAt);
  const today = useAppState((state) => state.today);
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(): Promise<void> {
    setIsExporting(true);
    const outcome = await exportCsv();
    setIsExporting(false);
    if (outcome === "failed") showToast(t("csv.exportFailed"));
  }

  function getHint(): string {
    if (!hasLogs) return t("csv.nothingToExport");
    if (isExporting) return t("csv.exporting");
    if (!lastExportAt) return t("csv.exportHint");
    return t("csv.lastExport", {
      date: formatShortDate(toLocalDate(new Date(lastExportAt)), today),
    });
  }

  return (
    <ActionRow
      icon={Share}
      title={t("csv.export")}
      hint={getHint()}
      disabled={!hasLogs || isExporting}
      onPress={runExport}
      testID={testIds.settings.export}
    />
  );
}
