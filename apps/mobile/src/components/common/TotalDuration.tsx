import { getDurationParts } from "@minutebook/domain/duration/duration";
import { Fragment, type ReactNode } from "react";

import { Text } from "./Text";

type TotalDurationProps = { minutes: number; variant: "display" | "displaySmall"; testID?: string };

/** A duration with large figures and small units. */
export function TotalDuration({ minutes, variant, testID }: TotalDurationProps): ReactNode {
  return (
    <Text variant={variant} testID={testID}>
      {getDurationParts(minutes).map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 && " "}
          {value}
          <Text variant="unit" tone="muted">{` ${unit}`}</Text>
        </Fragment>
      ))}
    </Text>
  );
}
