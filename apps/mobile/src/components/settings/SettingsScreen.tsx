import { WEEK_STARTS } from "@minutebook/domain/date/dateRange";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import packageJson from "../../../package.json";
import { useActions, useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { ActionRow } from "../common/ActionRow";
import { Card, Divider } from "../common/Card";
import { Field } from "../common/Field";
import { Screen, ScreenBody, ScreenHeader } from "../common/Screen";
import { SegmentedControl } from "../common/SegmentedControl";
import { Text } from "../common/Text";
import { useFailureToast } from "../common/useFailureToast";
import { useImportPicker } from "../import/useImportPicker";
import { DeleteAllRow } from "./DeleteAllRow";
import { ExportRow } from "./ExportRow";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const reportFailure = useFailureToast();
  const startImport = useImportPicker();

  return (
    <Screen>
      <ScreenHeader title={t("common.tabs.settings")} />
      <ScreenBody>
        <Field label={t("settings.weekStart")}>
          <SegmentedControl
            label={t("settings.weekStart")}
            values={WEEK_STARTS}
            selectedValue={weekStart}
            getLabel={(value) => t(`settings.weekStarts.${value}`)}
            getTestId={testIds.settings.getWeekStartId}
            onSelect={(value) => reportFailure(updateSettings({ weekStart: value }))}
          />
        </Field>
        <Field label={t("settings.data")}>
          <Card>
            <ExportRow />
            <Divider />
            <ActionRow
              icon={FileDown}
              title={t("csv.import")}
              hint={t("csv.importHint")}
              onPress={startImport}
              testID={testIds.settings.import}
            />
          </Card>
        </Field>
        <Card>
          <DeleteAllRow />
        </Card>
        <Field label={t("settings.about")}>
          <Card className="gap-1 p-4">
            <Text variant="strong">{t("settings.version", { version: packageJson.version })}</Text>
            <Text variant="caption" tone="muted">
              {t("settings.aboutText")}
            </Text>
          </Card>
        </Field>
      </ScreenBody>
    </Screen>
  );
}
