import type { CsvTable } from "@minutebook/domain/csv/csvTable";
import type { ImportAnswers } from "@minutebook/domain/csv/importQuestions";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { ActionRow } from "../common/ActionRow";
import { Card, CardSegment } from "../common/Card";
import { Text } from "../common/Text";
import { FileErrorView } from "./FileErrorView";
import { ImportFooter } from "./ImportFooter";
import { ImportSummary } from "./ImportSummary";
import { NoticeRow } from "./NoticeRow";
import { QuestionCard } from "./QuestionCard";
import { useImportPicker } from "./useImportPicker";
import { useImportPreview } from "./useImportPreview";

export function ImportPreview({
  fileName,
  table,
}: {
  fileName: string;
  table: CsvTable;
}): ReactNode {
  const { t } = useTranslation();
  const startImport = useImportPicker();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const { questions, parsedImport, plan, error } = useImportPreview(table, answers);
  const notices = plan ? [...plan.skippedRows, ...plan.adjustedRows] : [];

  const header = (
    <View className="gap-3 pb-2">
      <Card>
        <ActionRow
          icon={FileText}
          title={fileName}
          hint={t("csv.pickAnother")}
          onPress={startImport}
        />
      </Card>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={(answer) => setAnswers({ ...answers, [question.id]: answer })}
        />
      ))}
      {error && <FileErrorView error={error} />}
      {plan && <ImportSummary plan={plan} />}
      {notices.length > 0 && (
        <Text variant="label" tone="muted" className="pt-1">
          {t("csv.summary.notices")}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={notices}
        keyExtractor={({ line, reason }) => `${line}:${reason}`}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === notices.length - 1}>
            <NoticeRow notice={item} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-4"
      />
      {!error && <ImportFooter parsedImport={parsedImport} logCount={plan?.records.length ?? 0} />}
    </>
  );
}
