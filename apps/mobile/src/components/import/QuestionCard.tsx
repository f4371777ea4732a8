import type { ImportQuestion } from "@minutebook/domain/csv/importQuestions";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { Card } from "../common/Card";
import { RadioChip } from "../common/Chip";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { type Answer, getQuestionContent } from "./questionContent";

type QuestionCardProps = {
  question: ImportQuestion;
  answer: Answer;
  onAnswer(answer: Answer): void;
};

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const subjects = useAppState((state) => state.subjects);
  const inputRef = useRef<TextInput>(null);
  const { title, options } = getQuestionContent(t, question, subjects);

  function selectOption(selectedAnswer: Answer): void {
    inputRef.current?.clear();
    onAnswer(selectedAnswer);
  }

  return (
    <Card className="gap-2.5 p-3.5">
      <Text variant="strong">{title}</Text>
      {options.length > 0 && (
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
          {options.map((option) => (
            <RadioChip
              key={`${typeof option.answer}:${option.answer}`}
              label={option.label}
              isSelected={option.answer === answer}
              onPress={() => selectOption(option.answer)}
            />
          ))}
        </View>
      )}
      {question.id === "subjectName" && (
        <Input
          ref={inputRef}
          label={t("csv.questions.otherSubject")}
          placeholder={t("csv.questions.otherSubject")}
          onChangeText={(text) => onAnswer(text || undefined)}
          enterKeyHint="done"
        />
      )}
    </Card>
  );
}
