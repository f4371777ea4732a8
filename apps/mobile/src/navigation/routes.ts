import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import type { PickedFile } from "@minutebook/platform/files";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  home: undefined;
  history: { subjectId: string } | undefined;
  subjects: undefined;
  stats: undefined;
  settings: undefined;
};

export type StackParams = {
  tabs: NavigatorScreenParams<TabParams>;
  logEntry: {
    /** Edits this log instead of creating one. */
    logId?: string;
    date?: CalendarDate;
    /** Prefills this subject and the minutes of its latest log. */
    repeatSubjectId?: string;
  };
  dayDetail: { date: CalendarDate };
  subjectEdit: { subjectId?: string };
  import: { file: PickedFile };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<"tabs">
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
