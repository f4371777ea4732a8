import type { RowNotice } from "@minutebook/domain/csv/importErrors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { testIds } from "../../testing/testIds";
import { Text } from "../common/Text";
import { getCellExcerpt } from "./cellExcerpt";

export function NoticeRow({ notice }: { notice: RowNotice }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="px-3.5 py-2.5" testID={testIds.import.notice}>
      <Text variant="control">{t("csv.line", { line: notice.line })}</Text>
      <Text variant="caption" tone="muted">
        {t(`csv.notices.${notice.reason}`, { value: getCellExcerpt(notice.value) })}
      </Text>
    </View>
  );
}
