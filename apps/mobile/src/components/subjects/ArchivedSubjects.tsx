import type { Subject } from "@minutebook/domain/subject/subject";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { SubjectRow } from "./SubjectRow";

type ArchivedSubjectsProps = {
  subjects: readonly Subject[];
  minutesBySubject: ReadonlyMap<string, number>;
};

export function ArchivedSubjects({ subjects, minutesBySubject }: ArchivedSubjectsProps): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      <Card>
        <Pressable
          role="switch"
          aria-checked={isShown}
          onPress={() => setIsShown(!isShown)}
          className="min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
        >
          <Text variant="strong" className="flex-1">
            {t("subjects.showArchived", { count: subjects.length })}
          </Text>
          <View
            className={`w-12 rounded-full p-[3px] ${isShown ? "items-end bg-accent" : "items-start bg-muted"}`}
          >
            <View className="h-[22px] w-[22px] rounded-full bg-card" />
          </View>
        </Pressable>
      </Card>
      {isShown && (
        <Card>
          {subjects.map((subject, index) => (
            <SubjectRow
              key={subject.id}
              subject={subject}
              minutes={minutesBySubject.get(subject.id)}
              isLast={index === subjects.length - 1}
            />
          ))}
        </Card>
      )}
    </>
  );
}
