import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

type FieldProps = { label: string; accessory?: ReactNode; error?: string; children: ReactNode };

/** A labelled section, with its error below the content. */
export function Field({ label, accessory, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <ErrorText message={error} />
    </View>
  );
}
