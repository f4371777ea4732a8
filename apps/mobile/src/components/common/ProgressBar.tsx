import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "../../theme/useColors";

const BAR_HEIGHT = 6;
/** Keeps a share that rounds to 0% visible. */
const MIN_PERCENT = 3;

/** Decorative: the enclosing view exposes the value to screen readers. */
export function ProgressBar({ percent, color }: { percent: number; color: string }): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height={BAR_HEIGHT} aria-hidden>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.soft} />
      <Rect
        width={`${Math.max(percent, MIN_PERCENT)}%`}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={color}
      />
    </Svg>
  );
}
