import { formatDuration } from "@minutebook/domain/duration/duration";
import type { Subject } from "@minutebook/domain/subject/subject";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { testIds } from "../../testing/testIds";
import { Divider } from "../common/Card";
import { SubjectBadge } from "../common/SubjectBadge";
import { Text } from "../common/Text";

type SubjectRowProps = {
  subject: Subject;
  minutes: number | undefined;
  isLast: boolean;
  children?: ReactNode;
};

/** Opens Subject Edit. `children` are the reorder controls. */
export function SubjectRow({ subject, minutes = 0, isLast, children }: SubjectRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`rounded-card bg-card ${isLast ? "pb-px" : ""}`}>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={() => navigation.navigate("subjectEdit", { subjectId: subject.id })}
          testID={testIds.subjects.row}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60"
        >
          <SubjectBadge subject={subject} size={44} />
          <View className="flex-1">
            <Text variant="strong">{subject.name}</Text>
            <View className="flex-row items-center gap-1.5">
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: subject.color }}
              />
              <Text variant="caption" tone="muted" className="shrink">
                {formatDuration(minutes)}
                {subject.archived && ` · ${t("common.archived")}`}
              </Text>
            </View>
          </View>
        </Pressable>
        {children}
      </View>
      {!isLast && <Divider />}
    </View>
  );
}
