import { getWeekRange } from "@minutebook/domain/date/dateRange";
import { createLogIndex, listLogs } from "@minutebook/domain/log/logIndex";
import { getDayMinutes, getRangeMinutes } from "@minutebook/domain/stats/totals";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { weekStartArbitrary } from "../../../../test/arbitraries";
import { buildLog, buildLogFields } from "../../../../test/builders";
import { listExpectedWeekDates, recountMinutes, shiftDate } from "../../../../test/referenceModel";
import { createLoadedStore } from "../../../../test/testStore";

test("of two overlapping saves of 800 minutes, the second is rejected", async () => {
  const { actions } = await createLoadedStore();
  const fields = buildLogFields({ minutes: 800 });
  expect(await Promise.all([actions.createLog(fields), actions.createLog(fields)])).toEqual([
    { status: "saved" },
    { status: "rejected", violation: { code: "dayCapExceeded", remainingMinutes: 640 } },
  ]);
});

test("an edit keeps createdAt and sets updatedAt", async () => {
  const log = buildLog();
  const { actions, database, clock } = await createLoadedStore({ logs: [log] });
  await actions.updateLog(log.id, buildLogFields({ minutes: 50 }));
  expect(await database.readAllLogs()).toEqual([
    { ...log, minutes: 50, updatedAt: clock.time.toISOString() },
  ]);
});

test("an edit queued behind a delete does not restore the log", async () => {
  const log = buildLog();
  const { actions, database } = await createLoadedStore({ logs: [log] });
  await Promise.all([actions.deleteLog(log.id), actions.updateLog(log.id, buildLogFields())]);
  expect(await database.readAllLogs()).toEqual([]);
});

describe.each([
  ["Europe/Amsterdam", "2026-03-29"],
  ["America/New_York", "2025-11-02"],
  ["America/Santiago", "2025-09-07"],
  ["Australia/Lord_Howe", "2026-04-05"],
])("after random writes in %s around the clock change on %s", (timeZone, changeDate) => {
  const dates = Array.from({ length: 17 }, (_, index) => shiftDate(changeDate, index - 8));
  const operationsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom("create", "create", "edit", "move", "delete"),
      date: fc.constantFrom(...dates),
      minutes: fc.integer({ min: 1, max: 1000 }),
      targetIndex: fc.nat(),
    }),
    { maxLength: 50, size: "max" },
  );

  /** Applies `operations` to a store and to a plain array. The unique note identifies a log in both. */
  async function applyOperations(operations) {
    vi.stubEnv("TZ", timeZone);
    const { store, actions, database } = await createLoadedStore();
    const findId = ({ note }) =>
      listLogs(store.getState().logIndex).find((log) => log.note === note).id;
    let expectedLogs = [];

    for (const [index, { type, date, minutes, targetIndex }] of operations.entries()) {
      const target =
        type === "create" ? undefined : expectedLogs[targetIndex % expectedLogs.length];
      const otherLogs = expectedLogs.filter((log) => log !== target);
      if (target && type === "delete") {
        await actions.deleteLog(findId(target));
        expectedLogs = otherLogs;
        continue;
      }
      const changes = type === "move" ? { date } : { minutes };
      const fields = target
        ? { ...target, ...changes }
        : buildLogFields({ date, minutes, note: String(index) });
      await (target ? actions.updateLog(findId(target), fields) : actions.createLog(fields));
      const dayMinutes = recountMinutes([...otherLogs, fields], (log) => log.date === fields.date);
      if (dayMinutes <= 1440) expectedLogs = [...otherLogs, fields];
    }
    return { logIndex: store.getState().logIndex, expectedLogs, database };
  }

  test("day and week totals equal a naive recount", async () => {
    await fc.assert(
      fc.asyncProperty(operationsArbitrary, weekStartArbitrary, async (operations, weekStart) => {
        const { logIndex, expectedLogs } = await applyOperations(operations);
        for (const date of dates) {
          const weekDates = listExpectedWeekDates(date, weekStart);
          expect(getDayMinutes(logIndex, date)).toBe(
            recountMinutes(expectedLogs, (log) => log.date === date),
          );
          expect(getRangeMinutes(logIndex, getWeekRange(date, weekStart))).toBe(
            recountMinutes(expectedLogs, (log) => weekDates.includes(log.date)),
          );
        }
      }),
    );
  });

  test("the store equals a fresh read of the database", async () => {
    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const { logIndex, database } = await applyOperations(operations);
        expect(logIndex).toEqual(createLogIndex(await database.readAllLogs()));
      }),
      { numRuns: 25 },
    );
  });
});
