import type { RuleViolation } from "@minutebook/domain/validation/errorCodes";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import type { WriteResult } from "../../store/actionContext";

export type FormLifecycle = {
  /** Runs `write` unless one is in progress. Closes the screen and resolves to true once saved. */
  submitWrite(write: () => Promise<WriteResult>): Promise<boolean>;
  hasWriteFailed: boolean;
  isConfirmingDiscard: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
};

/** Guards a form screen against double submission and against leaving with unsaved changes. */
export function useFormLifecycle(
  isDirty: boolean,
  onViolation: (violation: RuleViolation) => void,
): FormLifecycle {
  const navigation = useNavigation();
  // A ref, because a second press can arrive before React renders a state change.
  const writeStatus = useRef<"idle" | "pending" | "saved">("idle");
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (writeStatus.current === "saved") navigation.dispatch(action);
    // A covered screen cannot present a dialog, so it blocks the action without asking.
    else if (navigation.isFocused()) setBlockedAction(action);
  });

  async function submitWrite(write: () => Promise<WriteResult>): Promise<boolean> {
    if (writeStatus.current !== "idle") return false;
    writeStatus.current = "pending";
    setHasWriteFailed(false);
    const result = await write();
    writeStatus.current = result.status === "saved" ? "saved" : "idle";

    if (result.status === "rejected") onViolation(result.violation);
    if (result.status === "failed") setHasWriteFailed(true);
    if (result.status === "saved" && navigation.isFocused()) navigation.goBack();
    return result.status === "saved";
  }

  return {
    submitWrite,
    hasWriteFailed,
    isConfirmingDiscard: blockedAction !== undefined,
    confirmDiscard: () => {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(undefined),
  };
}
