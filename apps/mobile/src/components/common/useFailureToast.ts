import { useTranslation } from "react-i18next";

import type { WriteResult } from "../../store/actionContext";
import { useToast } from "./useToast";

/** For writes outside a form. The function shows a toast on failure and resolves to true on success. */
export function useFailureToast(): (write: Promise<WriteResult>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (write) => {
    const isSaved = (await write).status === "saved";
    if (!isSaved) showToast(t("errors.saveFailed"));
    return isSaved;
  };
}
