import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconSource } from "./Icon";

type IconButtonProps = {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, onPress, disabled, testID }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
    >
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full bg-soft ${disabled ? "opacity-30" : ""}`}
      >
        <Icon source={icon} />
      </View>
    </Pressable>
  );
}
