import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LoadError } from "../../store/appState";
import { testIds } from "../../testing/testIds";
import { Button } from "../common/Button";
import { IconBadge } from "../common/IconBadge";
import { MessageScreen } from "../common/MessageScreen";

type FailureScreenProps = { reason: LoadError | "renderFailed"; onRetry(): void };

export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      illustration={<IconBadge source={TriangleAlert} size={64} />}
      title={t(`errors.${reason}.title`)}
      message={t(`errors.${reason}.message`)}
    >
      <Button label={t("errors.retry")} onPress={onRetry} testID={testIds.screen.retry} />
    </MessageScreen>
  );
}
