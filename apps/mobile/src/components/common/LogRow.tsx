import { formatDuration } from "@minutebook/domain/duration/duration";
import type { StudyLog } from "@minutebook/domain/log/studyLog";
import { findSubject } from "@minutebook/domain/subject/subject";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { CardSegment } from "./Card";
import { SubjectBadge } from "./SubjectBadge";
import { Text } from "./Text";

type LogRowProps = { log: StudyLog; isFirst: boolean; isLast: boolean; testID: string };

/** A log in a list. Opens Log Entry in edit mode. */
export const LogRow = memo(function LogRow({
  log,
  isFirst,
  isLast,
  testID,
}: LogRowProps): ReactNode {
  const navigation = useNavigation();
  const subject = useAppState((state) => findSubject(state.subjects, log.subjectId));
  if (!subject) return null;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        testID={testID}
        onPress={() => navigation.navigate("logEntry", { logId: log.id })}
        className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      >
        <SubjectBadge subject={subject} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" className="min-w-0 shrink grow basis-[6.5rem]">
              {subject.name}
            </Text>
            <Text variant="strong">{formatDuration(log.minutes)}</Text>
          </View>
          {log.note !== null && (
            <Text variant="caption" tone="muted">
              {log.note}
            </Text>
          )}
        </View>
      </Pressable>
    </CardSegment>
  );
});
