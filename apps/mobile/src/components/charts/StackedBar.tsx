import type { ChartDay } from "@minutebook/domain/stats/weekChart";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { layoutSegments } from "./barLayout";

export function StackedBar({ day, height }: { day: ChartDay; height: number }): ReactNode {
  return (
    <View className="w-[62%] max-w-11 overflow-hidden rounded-[7px]">
      <Svg width="100%" height={height} aria-hidden>
        {layoutSegments(day, height).map((rect) => (
          <Rect
            key={rect.subjectId}
            y={rect.y}
            width="100%"
            height={rect.height}
            fill={rect.color}
          />
        ))}
      </Svg>
    </View>
  );
}
