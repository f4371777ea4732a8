/** A Wednesday. */
export const TODAY = "2026-06-10";

const TIMESTAMP = "2026-06-01T08:00:00.000Z";

let idCount = 0;

/** Returns ids in ascending order, like the app's generator. */
export function createTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(9, "0")}`;
}

export function buildSubject(overrides = {}) {
  return {
    id: "math",
    name: "Math",
    emoji: "📐",
    color: "#3B76F0",
    sortOrder: 0,
    archived: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLogFields(overrides = {}) {
  return { subjectId: "math", minutes: 30, date: TODAY, note: null, ...overrides };
}

export function buildLog(overrides = {}) {
  return {
    id: createTestId(),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...buildLogFields(overrides),
  };
}

export const MATH = buildSubject();
export const ENGLISH = buildSubject({
  id: "english",
  name: "English",
  emoji: "📖",
  color: "#E8690F",
  sortOrder: 1,
});
