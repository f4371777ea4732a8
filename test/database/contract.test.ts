import { DEFAULT_SETTINGS } from "@minutebook/domain/settings/settings";
import type { Database } from "@minutebook/platform/database";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { initializeDatabase } from "../../apps/mobile/src/db/sqliteDatabase";
import { buildLog, buildSubject, ENGLISH, MATH, TODAY } from "../builders";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { createSqlJsConnection } from "../sqlJsConnection";

describe.each([
  ["in-memory fake", createMemoryDatabase],
  ["SQLite", () => initializeDatabase(createSqlJsConnection())],
])("%s", (_name, openDatabase) => {
  const mathLog = buildLog({ date: "2026-06-01" });
  const englishLog = buildLog({ subjectId: "english" });
  let database: Database;

  beforeEach(async () => {
    database = await openDatabase();
    await database.insertBatch({ subjects: [ENGLISH, MATH], logs: [mathLog, englishLog] });
  });

  test("startup data has sorted subjects, recent logs and every study date", async () => {
    expect(await database.readStartupData(TODAY)).toEqual({
      subjects: [MATH, ENGLISH],
      settings: DEFAULT_SETTINGS,
      recentLogs: [englishLog],
      studyDates: ["2026-06-01", TODAY],
    });
  });

  test("upsertSubjects updates a subject", async () => {
    const subject = { ...MATH, name: "007", archived: true, sortOrder: 2 };
    await database.upsertSubjects([subject]);
    expect((await database.readStartupData(TODAY)).subjects).toEqual([ENGLISH, subject]);
  });

  test("upsertSubjects keeps the subject's logs", async () => {
    await database.upsertSubjects([{ ...MATH, name: "Algebra" }]);
    expect(await database.readAllLogs()).toContainEqual(mathLog);
  });

  test.each(["'); DROP TABLE study_logs; --", '{"a": [1]}', "null", "007", "a\\n\n👩🏽‍🔬 数学"])(
    "upsertLog stores the note %j as text",
    async (note) => {
      await database.upsertLog({ ...mathLog, note });
      expect(await database.readAllLogs()).toEqual([{ ...mathLog, note }, englishLog]);
    },
  );

  test.each([
    { minutes: 0 },
    { minutes: 1441 },
    { minutes: 4.5 },
    { date: "2026-02-30" },
    { date: "1999-12-31" },
    { subjectId: "missing" },
  ])("upsertLog rejects %j", async (overrides) => {
    await expect(database.upsertLog(buildLog(overrides))).rejects.toThrow();
  });

  test("deleteLog deletes one log", async () => {
    await database.deleteLog(englishLog.id);
    expect(await database.readAllLogs()).toEqual([mathLog]);
  });

  test("deleteSubject also deletes its logs", async () => {
    await database.deleteSubject("math");
    expect(await database.readAllLogs()).toEqual([englishLog]);
  });

  test("updateSettings replaces the settings", async () => {
    const settings = { weekStart: "sunday", lastExportAt: "2026-06-10T08:00:00.000Z" };
    await database.updateSettings(settings);
    expect((await database.readStartupData(TODAY)).settings).toEqual(settings);
  });

  test("insertBatch stores nothing when one log is invalid", async () => {
    const expected = await database.readStartupData(TODAY);
    const batch = {
      subjects: [buildSubject({ id: "new" })],
      logs: [buildLog(), buildLog({ minutes: 0 })],
    };
    await expect(database.insertBatch(batch)).rejects.toThrow();
    expect(await database.readStartupData(TODAY)).toEqual(expected);
  });

  test("a batch of several pages is read back completely", async () => {
    const logs = Array.from({ length: 4500 }, () => buildLog());
    await database.insertBatch({ subjects: [], logs });
    expect(await database.readAllLogs()).toEqual([mathLog, englishLog, ...logs]);
  });

  test("insertBatch reports its progress", async () => {
    const onProgress = vi.fn();
    await database.insertBatch({ subjects: [], logs: [buildLog(), buildLog()] }, onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(2);
  });

  test("deleteAll restores the initial state", async () => {
    await database.updateSettings({ weekStart: "sunday", lastExportAt: null });
    await database.deleteAll();
    expect(await database.readStartupData(TODAY)).toEqual({
      subjects: [],
      settings: DEFAULT_SETTINGS,
      recentLogs: [],
      studyDates: [],
    });
  });
});
