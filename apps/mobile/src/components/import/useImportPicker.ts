import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useActions } from "../../store/storeContext";
import { useToast } from "../common/useToast";

/** Returns a function that opens the document picker and then the import preview. */
export function useImportPicker(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickImportFile } = useActions();
  const showToast = useToast();

  return async () => {
    try {
      const file = await pickImportFile();
      if (file) navigation.navigate("import", { file });
    } catch (error) {
      console.error("Document picker failed", error);
      showToast(t("csv.pickFailed"));
    }
  };
}
