import { getDateSpan, type ImportPlan } from "@minutebook/domain/csv/importPlan";
import { formatDuration } from "@minutebook/domain/duration/duration";
import { sumMinutes } from "@minutebook/domain/log/logIndex";
import { formatDateRange } from "@minutebook/i18n/dateLabels";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { SubjectBadge } from "../common/SubjectBadge";
import { Text } from "../common/Text";

function SummaryRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="muted" className="max-w-full">
        {label}
      </Text>
      <Text variant="strong" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const { records, duplicateCount, skippedRows, newSubjects } = plan;
  const dateSpan = getDateSpan(records);

  return (
    <>
      <Card className="gap-2 p-4" testID={testIds.import.summary}>
        <SummaryRow label={t("csv.summary.logs")} value={records.length} />
        <SummaryRow label={t("csv.summary.time")} value={formatDuration(sumMinutes(records))} />
        {dateSpan && (
          <SummaryRow label={t("csv.summary.dates")} value={formatDateRange(dateSpan, today)} />
        )}
        {duplicateCount > 0 && (
          <SummaryRow label={t("csv.summary.duplicates")} value={duplicateCount} />
        )}
        {skippedRows.length > 0 && (
          <SummaryRow label={t("csv.summary.skipped")} value={skippedRows.length} />
        )}
      </Card>
      {newSubjects.length > 0 && (
        <Field label={t("csv.summary.newSubjects")}>
          <Card className="flex-row flex-wrap gap-x-4 gap-y-2 p-3.5">
            {newSubjects.map((subject) => (
              <View
                key={subject.emoji + subject.name}
                className="max-w-full flex-row items-center gap-2"
              >
                <SubjectBadge subject={subject} size={32} />
                <Text variant="control" className="min-w-0 shrink">
                  {subject.archived ? `${subject.name} · ${t("common.archived")}` : subject.name}
                </Text>
              </View>
            ))}
          </Card>
        </Field>
      )}
    </>
  );
}
