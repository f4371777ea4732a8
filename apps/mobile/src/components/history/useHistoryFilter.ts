import { findSubject } from "@minutebook/domain/subject/subject";
import { useState } from "react";

import type { TabParams } from "../../navigation/routes";
import { useAppState } from "../../store/storeContext";

type HistoryFilterModel = {
  subjectId: string | undefined;
  /** Undefined while the search field is closed. */
  searchText: string | undefined;
  selectSubject(subjectId: string | undefined): void;
  setSearchText(searchText: string | undefined): void;
};

/** Each new `params` object, sent by a Stats row, replaces the filter and closes the search. */
export function useHistoryFilter(params: TabParams["history"]): HistoryFilterModel {
  const [appliedParams, setAppliedParams] = useState(params);
  const [selectedId, selectSubject] = useState(params?.subjectId);
  const [searchText, setSearchText] = useState<string>();
  // Resolves to undefined once the selected subject has been deleted.
  const subjectId = useAppState((state) => findSubject(state.subjects, selectedId)?.id);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    selectSubject(params.subjectId);
    setSearchText(undefined);
  }

  return { subjectId, searchText, selectSubject, setSearchText };
}
