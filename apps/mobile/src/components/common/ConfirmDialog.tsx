import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { testIds } from "../../testing/testIds";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

/** Confirms a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? t("common.cancel")}
        onPress={onCancel}
        className="grow"
        testID={testIds.dialog.cancel}
      />
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={onConfirm}
        disabled={isConfirmDisabled}
        className="grow"
        testID={testIds.dialog.confirm}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} actions={actions}>
      <Text tone="muted">{message}</Text>
    </Dialog>
  );
}
