import { buildHistoryRows, type HistoryRow } from "@minutebook/domain/history/historyRows";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { EmptyState } from "../common/EmptyState";
import { LogRow } from "../common/LogRow";
import { DayHeader } from "./DayHeader";

/** The limit doubles near the end of the list, so opening it costs the same for any log count. */
const INITIAL_ROW_LIMIT = 200;

function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
  if (row.type === "header") return <DayHeader date={row.date} minutes={row.minutes} />;
  return (
    <LogRow log={row.log} isFirst={row.isFirst} isLast={row.isLast} testID={testIds.history.row} />
  );
}

type HistoryListProps = { subjectId: string | undefined; searchText: string };

export function HistoryList({ subjectId, searchText }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const logIndex = useAppState((state) => state.logIndex);
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const rows = useMemo(
    () => buildHistoryRows(logIndex, { subjectId, searchText }, rowLimit),
    [logIndex, subjectId, searchText, rowLimit],
  );

  // biome-ignore lint/correctness/useExhaustiveDependencies: a filter change resets the scroll position.
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setRowLimit(INITIAL_ROW_LIMIT);
  }, [subjectId, searchText]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={() => setRowLimit(Math.max(rowLimit, rows.length * 2))}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t("history.noMatches")}
          hint={t("history.noMatchesHint")}
        />
      }
      testID={testIds.history.list}
    />
  );
}
