import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";

type LogTimeButtonProps = { date?: CalendarDate; testID?: string };

export function LogTimeButton({ date, testID }: LogTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label={t("common.logTime")}
      onPress={() => navigation.navigate("logEntry", { date })}
      testID={testID}
    />
  );
}
