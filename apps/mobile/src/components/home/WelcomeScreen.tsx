import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Logo } from "../common/Logo";
import { MessageScreen } from "../common/MessageScreen";
import { useImportPicker } from "../import/useImportPicker";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startImport = useImportPicker();
  return (
    <MessageScreen illustration={<Logo />} title={t("common.appName")} message={t("home.welcome")}>
      <Button
        icon={Plus}
        label={t("home.addFirstSubject")}
        onPress={() => navigation.navigate("subjectEdit", {})}
      />
      <Button variant="plain" label={t("home.importBackup")} onPress={startImport} />
    </MessageScreen>
  );
}
