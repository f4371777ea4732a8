import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { ErrorText } from "../common/ErrorText";
import { ScreenFooter } from "../common/Screen";
import type { FormLifecycle } from "./useFormLifecycle";

export type Deletion = { title: string; message: string; onConfirm(): void };

type FormFooterProps = {
  lifecycle: FormLifecycle;
  onSave(): void;
  /** Present in edit mode. */
  deletion?: Deletion;
  buttonTestIds: { save: string; delete: string };
};

/** The Save and Delete buttons of a form, with the delete and discard confirmations. */
export function FormFooter({
  lifecycle,
  onSave,
  deletion,
  buttonTestIds,
}: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <ScreenFooter>
      {lifecycle.hasWriteFailed && <ErrorText message={t("errors.saveFailed")} />}
      <View className="flex-row gap-3">
        {deletion && (
          <Button
            variant="dangerOutline"
            label={t("common.delete")}
            onPress={() => setIsConfirmingDelete(true)}
            className="min-w-24"
            testID={buttonTestIds.delete}
          />
        )}
        <Button
          label={t("common.save")}
          onPress={onSave}
          className="flex-1"
          testID={buttonTestIds.save}
        />
      </View>
      {deletion && isConfirmingDelete && (
        <ConfirmDialog
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t("common.delete")}
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={() => {
            setIsConfirmingDelete(false);
            deletion.onConfirm();
          }}
        />
      )}
      {lifecycle.isConfirmingDiscard && (
        <ConfirmDialog
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          cancelLabel={t("common.discard.cancel")}
          confirmLabel={t("common.discard.confirm")}
          onCancel={lifecycle.cancelDiscard}
          onConfirm={lifecycle.confirmDiscard}
        />
      )}
    </ScreenFooter>
  );
}
