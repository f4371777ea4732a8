import { expect, test } from "vitest";

import { buildSubject, ENGLISH, MATH } from "../../../../../test/builders";
import { layoutSegments } from "./barLayout";

test("stacks the first subject at the bottom, with a gap above it", () => {
  const segments = [
    { subject: MATH, minutes: 90 },
    { subject: ENGLISH, minutes: 30 },
  ];
  expect(layoutSegments({ minutes: 120, segments }, 100)).toMatchObject([
    { subjectId: "math", y: 27, height: 73 },
    { subjectId: "english", y: 0, height: 25 },
  ]);
});

test("each of 30 segments keeps most of its height", () => {
  const segments = Array.from({ length: 30 }, (_, index) => ({
    subject: buildSubject({ id: String(index) }),
    minutes: 1,
  }));
  const heights = layoutSegments({ minutes: 30, segments }, 60).map((rect) => rect.height);
  expect(Math.min(...heights)).toBeGreaterThan(1);
});
