import { parseDateCell } from "@minutebook/domain/csv/dateCell";
import { CLOCK_UNITS, DURATION_UNITS } from "@minutebook/domain/csv/durationCell";
import type { ImportAnswers, ImportQuestion } from "@minutebook/domain/csv/importQuestions";
import type { Subject } from "@minutebook/domain/subject/subject";
import type { Translate } from "@minutebook/i18n/createI18n";
import { formatLongDate } from "@minutebook/i18n/dateLabels";

import { getCellExcerpt } from "./cellExcerpt";

export type Answer = ImportAnswers[keyof ImportAnswers];

type QuestionContent = { title: string; options: { label: string; answer: Answer }[] };

export function getQuestionContent(
  t: Translate,
  question: ImportQuestion,
  subjects: readonly Subject[],
): QuestionContent {
  switch (question.id) {
    case "dateOrder":
      return {
        title: t("csv.questions.dateOrder", { sample: question.sample }),
        options: question.orders.map((order) => {
          const date = parseDateCell(question.sample, order);
          const orderName = t(`csv.questions.dateOrders.${order}`);
          return {
            answer: order,
            label: date ? `${orderName}: ${formatLongDate(date)}` : orderName,
          };
        }),
      };
    case "numberUnit":
      return {
        title: t("csv.questions.unit", { sample: question.sample }),
        options: DURATION_UNITS.map((unit) => ({
          answer: unit,
          label: t(`csv.questions.numberUnits.${unit}`),
        })),
      };
    case "clockUnit":
      return {
        title: t("csv.questions.unit", { sample: question.sample }),
        options: CLOCK_UNITS.map((unit) => ({
          answer: unit,
          label: t(`csv.questions.clockUnits.${unit}`),
        })),
      };
    case "subjectName": {
      const { defaultName } = question;
      const options = subjects
        .filter(({ archived, name }) => !archived && name !== defaultName)
        .map(({ emoji, name }) => ({ answer: name, label: `${emoji} ${name}` }));
      if (!defaultName) return { title: t("csv.questions.subjectName"), options };
      return {
        title: t("csv.questions.blankSubjectName"),
        options: [{ answer: undefined, label: defaultName }, ...options],
      };
    }
    default: {
      const options = question.columns.map(({ index, name, sample }) => {
        const columnName = getCellExcerpt(name) || t("csv.questions.column", { number: index + 1 });
        return { answer: index, label: `${columnName}: ${getCellExcerpt(sample)}` };
      });
      const noColumn = { answer: null, label: t("csv.questions.noColumn") };
      return {
        title: t(`csv.questions.${question.id}`),
        options: question.isOptional ? [...options, noColumn] : options,
      };
    }
  }
}
