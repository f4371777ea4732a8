import type { FileError } from "@minutebook/domain/csv/importErrors";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useAnnouncement } from "../common/useAnnouncement";
import { useImportPicker } from "./useImportPicker";

export function FileErrorView({ error }: { error: FileError }): ReactNode {
  const { t } = useTranslation();
  const startImport = useImportPicker();
  const title = t("csv.fileErrorTitle");
  const hint = t(`csv.fileErrors.${error.code}`, { line: error.line ?? "" });
  useAnnouncement(`${title}. ${hint}`);

  return (
    <View role="alert" className="grow">
      <EmptyState icon={FileX} title={title} hint={hint}>
        <Button label={t("csv.pickAnother")} onPress={startImport} />
      </EmptyState>
    </View>
  );
}
