export const INITIAL_SCHEMA = `
CREATE TABLE subjects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  emoji TEXT NOT NULL CHECK (emoji <> ''),
  color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  sort_order INTEGER NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE study_logs (
  id TEXT PRIMARY KEY NOT NULL,
  subject_id TEXT NOT NULL REFERENCES subjects (id) ON DELETE CASCADE,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 1440),
  date TEXT NOT NULL CHECK (date >= '2000-01-01' AND date IS date(date, '+0 days')),
  note TEXT CHECK (note <> ''),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX study_logs_by_date ON study_logs (date);
CREATE INDEX study_logs_by_subject ON study_logs (subject_id);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  week_start TEXT NOT NULL CHECK (week_start IN ('monday', 'sunday')),
  last_export_at TEXT
) STRICT;

INSERT INTO settings (id, week_start, last_export_at) VALUES (1, 'monday', NULL);
`;
