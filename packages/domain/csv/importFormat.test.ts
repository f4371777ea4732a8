import { describe, expect, test } from "vitest";

import { previewImport } from "../../../test/csvImport";

function listQuestionIds(content, answers = {}) {
  return previewImport(content, { answers }).questions.map((question) => question.id);
}

describe("exports of other trackers", () => {
  test("Toggl Track", () => {
    const content = [
      "User,Duration,Project,Task,Description,Start date,Start time,End date",
      "u,01:05:00,Math,,Vectors,2026-06-08,23:30:00,2026-06-09",
      "u,1:05:29,Math,,,2026-06-09,09:00:00,2026-06-09",
      "u,18:25 min,-,,Reading,2026-06-10,09:00:00,2026-06-10",
    ].join("\n");
    expect(previewImport(content).rows).toEqual([
      ["2026-06-08", "Math", "📚", 65, "Vectors"],
      ["2026-06-09", "Math", "📚", 65, null],
      ["2026-06-10", "No subject", "📚", 18, "Reading"],
    ]);
  });

  test("Clockify", () => {
    const content = [
      "Project,Client,Description,Start Date,Start Time,Duration (h),Duration (decimal)",
      "Math,,Vectors,05/28/2026,09:00:00 AM,00:07:03,0.12",
    ].join("\n");
    expect(previewImport(content).rows).toEqual([["2026-05-28", "Math", "📚", 7, "Vectors"]]);
  });

  test("Simple Time Tracker", () => {
    const content = [
      "activity name,time started,time ended,comment,categories,record tags,duration,duration minutes",
      '"Math",2026-06-10 09:00:00,2026-06-10 10:05:00,"Vectors","School","",1:5:0,65',
    ].join("\n");
    expect(previewImport(content).rows).toEqual([["2026-06-10", "Math", "📚", 65, "Vectors"]]);
  });
});

test.each([
  "date,subject,hours,minutes\n2026-06-10,Math,1,30",
  "date,time,subject,studied\n2026-06-10,09:00:00,Math,30",
])("asks which column has the duration in %j", (content) => {
  expect(listQuestionIds(content)).toEqual(["duration"]);
});

test("takes the unit from the header", () => {
  expect(previewImport("day;course;hours\n2026-06-10;Math;1,5").rows).toEqual([
    ["2026-06-10", "Math", "📚", 90, null],
  ]);
});

describe.each([
  { id: "dateOrder", answer: "dayFirst", content: "date,subject,minutes\n03/04/2023,Math,90" },
  { id: "numberUnit", answer: "hours", content: "date,subject,duration\n2023-04-03,Math,1.5" },
  { id: "clockUnit", answer: "hours", content: "date,subject,duration\n2023-04-03,Math,1:30" },
  { id: "subjectName", answer: "Math", content: "date,minutes\n2023-04-03,90" },
  { id: "subject", answer: 1, content: "date,paper,minutes\n2023-04-03,Math,90" },
])("a file with an unclear $id", ({ id, answer, content }) => {
  test("asks and plans nothing", () => {
    expect(previewImport(content)).toEqual({ questions: [expect.objectContaining({ id })] });
  });

  test("applies the answer", () => {
    expect(previewImport(content, { answers: { [id]: answer } }).rows).toEqual([
      ["2023-04-03", "Math", "📚", 90, null],
    ]);
  });
});

describe.each([
  ["no header", "2026-06-10,Mathe,📐,45,Vektoren"],
  ["a German header", "Lernplan\nDatum;Fach;Symbol;Minuten;Notiz\n2026-06-10;Mathe;📐;45;Vektoren"],
])("a file with %s", (_description, content) => {
  test("asks for one column at a time", () => {
    expect(listQuestionIds(content, { date: 0 })).toEqual(["date", "duration"]);
  });

  test("imports once every question is answered", () => {
    const answers = { date: 0, subject: 1, duration: 3, note: 4, numberUnit: "minutes" };
    expect(previewImport(content, { answers })).toMatchObject({
      plan: { skippedRows: [] },
      rows: [["2026-06-10", "Mathe", "📐", 45, "Vektoren"]],
    });
  });
});
