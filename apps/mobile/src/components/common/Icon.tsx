import { type ComponentType, memo, type ReactNode } from "react";

import { useColors } from "../../theme/useColors";
import type { Tone } from "./Text";

export type IconSource = ComponentType<{ size: number; color: string; "aria-hidden": boolean }>;

type IconProps = { source: IconSource; size?: number; tone?: Tone };

/** A decorative lucide icon. The enclosing control provides the accessible name. */
export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  tone = "ink",
}: IconProps): ReactNode {
  const colors = useColors();
  return <Source size={size} color={colors[tone]} aria-hidden />;
});
