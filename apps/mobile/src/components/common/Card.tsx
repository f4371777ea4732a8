import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return <View className={`rounded-card border border-line bg-card ${className}`} {...props} />;
}

export function Divider(): ReactNode {
  return <View className="mx-3.5 h-px bg-line" />;
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a card, for lists whose rows cannot share a parent view. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const topClass = isFirst ? "rounded-t-card border-t" : "";
  const bottomClass = isLast ? "rounded-b-card border-b" : "";
  return (
    <View className={`border-line border-x bg-card ${topClass} ${bottomClass}`}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
