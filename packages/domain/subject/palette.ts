export const SUBJECT_PALETTE = [
  { name: "blue", hex: "#3B76F0" },
  { name: "orange", hex: "#E8690F" },
  { name: "green", hex: "#27A04C" },
  { name: "purple", hex: "#9A5CF0" },
  { name: "pink", hex: "#EC5A9E" },
  { name: "teal", hex: "#0E8C82" },
  { name: "red", hex: "#DC3A3A" },
  { name: "gold", hex: "#B88A00" },
  { name: "sky", hex: "#149CCB" },
  { name: "olive", hex: "#6F8418" },
  { name: "brown", hex: "#A0694B" },
  { name: "slate", hex: "#77839A" },
] as const;

export type SubjectColor = (typeof SUBJECT_PALETTE)[number]["hex"];

export const SUBJECT_COLORS: SubjectColor[] = SUBJECT_PALETTE.map(({ hex }) => hex);

/** Returns the first unused color or, when all are in use, the first least-used one. */
export function pickNextColor(subjects: readonly { color: SubjectColor }[]): SubjectColor {
  const countUses = (color: SubjectColor): number =>
    subjects.filter((subject) => subject.color === color).length;
  return SUBJECT_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
