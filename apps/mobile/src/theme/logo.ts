import { BRAND_COLORS } from "./tokens";

export const LOGO_SIZE = 96;
export const LOGO_CORNER_RADIUS = 22;

type LogoShape = { path: string; fill: string; transform: string };

const BOOK_WIDTH = 15;

/** Returns a spine, split by a band, whose bottom left corner is at the origin. */
function buildBookPath(height: number): string {
  const edge = BOOK_WIDTH - 8;
  const head = `M0 ${8 - height}v-4a4 4 0 0 1 4-4h${edge}a4 4 0 0 1 4 4v4z`;
  const body = `M0 ${10.5 - height}h${BOOK_WIDTH}V-4a4 4 0 0 1-4 4h-${edge}a4 4 0 0 1-4-4z`;
  return head + body;
}

/** Three books that form a bar chart, in a square of `LOGO_SIZE`. */
export const LOGO_SHAPES: readonly LogoShape[] = [
  { path: buildBookPath(29), fill: BRAND_COLORS.paper, transform: "translate(18 75)" },
  { path: buildBookPath(42), fill: BRAND_COLORS.paper, transform: "translate(36.5 75)" },
  {
    path: buildBookPath(54),
    fill: BRAND_COLORS.amber,
    transform: "translate(63 75.6) rotate(-11)",
  },
];
