import type { RankingEntry } from "@minutebook/domain/stats/ranking";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { testIds } from "../../testing/testIds";
import { RankingRow } from "../charts/RankingRow";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

export function TopSubjects({ entries }: { entries: readonly RankingEntry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="pt-3.5 pr-2.5 pb-2 pl-4">
      <Text variant="label" tone="muted">
        {t("home.topSubjects")}
      </Text>
      {entries.map((entry) => (
        <View key={entry.subject.id} className="flex-row items-center gap-2">
          <View accessible className="flex-1" testID={testIds.home.topSubject}>
            <RankingRow {...entry} />
          </View>
          <IconButton
            icon={Plus}
            label={t("home.logAgain", { name: entry.subject.name })}
            onPress={() => navigation.navigate("logEntry", { repeatSubjectId: entry.subject.id })}
            disabled={entry.subject.archived}
            testID={testIds.home.logAgain}
          />
        </View>
      ))}
    </Card>
  );
}
