import { WEEK_STARTS } from "@minutebook/domain/date/dateRange";
import fc from "fast-check";

import { buildLog, TODAY } from "./builders";
import { shiftDate } from "./referenceModel";

export const weekStartArbitrary = fc.constantFrom(...WEEK_STARTS);

/** Up to 40 logs of three subjects, from 25 days before TODAY to 2 days after it. */
export const logsArbitrary = fc.array(
  fc
    .record({
      subjectId: fc.constantFrom("math", "english", "biology"),
      minutes: fc.oneof(fc.constant(30), fc.integer({ min: 1, max: 36 })),
      date: fc.integer({ min: -25, max: 2 }).map((dayCount) => shiftDate(TODAY, dayCount)),
    })
    .map(buildLog),
  { maxLength: 40, size: "max" },
);
