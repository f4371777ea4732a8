import type { CsvTable } from "@minutebook/domain/csv/csvTable";
import type { FileResult } from "@minutebook/domain/csv/importErrors";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "../../navigation/routes";
import { useActions } from "../../store/storeContext";
import { LoadingView } from "../common/LoadingView";
import { ModalScreen } from "../common/ModalScreen";
import { ScreenBody } from "../common/Screen";
import { FileErrorView } from "./FileErrorView";
import { ImportPreview } from "./ImportPreview";

export function ImportScreen({ route }: StackScreenProps<"import">): ReactNode {
  const { t } = useTranslation();
  const { readImportFile } = useActions();
  const { file } = route.params;
  const [result, setResult] = useState<FileResult<CsvTable>>();

  useEffect(() => {
    setResult(undefined);
    readImportFile(file).then(setResult);
  }, [file, readImportFile]);

  return (
    <ModalScreen title={t("csv.import")}>
      {!result && <LoadingView />}
      {result?.error && (
        <ScreenBody>
          <FileErrorView error={result.error} />
        </ScreenBody>
      )}
      {result?.value && <ImportPreview fileName={file.name} table={result.value} />}
    </ModalScreen>
  );
}
