import { expect, test, vi } from "vitest";

import { createIdGenerator } from "./idGenerator";

test("ids from the same millisecond are distinct and ascending", () => {
  vi.spyOn(Date, "now").mockReturnValue(Date.parse("2026-06-10"));
  const createId = createIdGenerator((buffer) => crypto.getRandomValues(buffer));
  const ids = Array.from({ length: 1000 }, createId);
  expect(ids).toEqual([...new Set(ids)].sort());
});
