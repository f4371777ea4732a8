import List from "lucide-react-native/icons/list";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TabScreenProps } from "../../navigation/routes";
import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { LogTimeButton } from "../common/LogTimeButton";
import { Screen, ScreenBody, ScreenHeader } from "../common/Screen";
import { HistoryList } from "./HistoryList";
import { SubjectFilter } from "./SubjectFilter";
import { useHistoryFilter } from "./useHistoryFilter";

export function HistoryScreen({ route }: TabScreenProps<"history">): ReactNode {
  const { t } = useTranslation();
  const hasLogs = useAppState((state) => state.logIndex.days.length > 0);
  const { subjectId, searchText, selectSubject, setSearchText } = useHistoryFilter(route.params);
  const isSearchOpen = searchText !== undefined;

  if (!hasLogs) {
    return (
      <Screen>
        <ScreenHeader title={t("common.tabs.history")} />
        <ScreenBody>
          <EmptyState icon={List} title={t("history.empty")} hint={t("history.emptyHint")}>
            <LogTimeButton />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("common.tabs.history")}>
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t(isSearchOpen ? "history.closeSearch" : "history.search")}
          onPress={() => setSearchText(isSearchOpen ? undefined : "")}
          testID={testIds.history.toggleSearch}
        />
      </ScreenHeader>
      {isSearchOpen && (
        <View className="px-4 pb-2">
          <Input
            label={t("history.search")}
            placeholder={t("history.search")}
            defaultValue={searchText}
            onChangeText={setSearchText}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            testID={testIds.history.search}
          />
        </View>
      )}
      <SubjectFilter selectedId={subjectId} onSelect={selectSubject} />
      <HistoryList subjectId={subjectId} searchText={searchText ?? ""} />
    </Screen>
  );
}
