import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { LOGO_CORNER_RADIUS, LOGO_SHAPES, LOGO_SIZE } from "../../theme/logo";
import { BRAND_COLORS } from "../../theme/tokens";
import { useColors } from "../../theme/useColors";

export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={LOGO_SIZE - 1}
        height={LOGO_SIZE - 1}
        rx={LOGO_CORNER_RADIUS}
        fill={BRAND_COLORS.background}
        stroke={colors.line}
      />
      {LOGO_SHAPES.map(({ path, fill, transform }) => (
        <Path key={transform} d={path} fill={fill} transform={transform} />
      ))}
    </Svg>
  );
}
