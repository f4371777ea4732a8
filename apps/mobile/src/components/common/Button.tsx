import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-ink", tone: "page" },
  secondary: { className: "bg-soft", tone: "ink" },
  plain: { className: "", tone: "muted" },
  dangerOutline: { className: "border border-danger", tone: "danger" },
  danger: { className: "bg-danger", tone: "page" },
} as const;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  /** Overrides `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  disabled,
  className = "",
  testID,
}: ButtonProps): ReactNode {
  const { className: variantClass, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${variantClass} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {icon && <Icon source={icon} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
