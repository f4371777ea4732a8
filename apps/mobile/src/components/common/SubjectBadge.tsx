import type { Subject } from "@minutebook/domain/subject/subject";
import type { ReactNode } from "react";
import { View } from "react-native";

import { toTint } from "../../theme/useColors";
import { Emoji } from "./Emoji";

type SubjectBadgeProps = { subject: Pick<Subject, "emoji" | "color">; size?: number };

export function SubjectBadge({ subject, size = 40 }: SubjectBadgeProps): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: toTint(subject.color),
      }}
    >
      <Emoji emoji={subject.emoji} size={size / 2} />
    </View>
  );
}
