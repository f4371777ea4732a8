import type { ReactNode } from "react";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="control" tone="danger">
      {message}
    </Text>
  );
}
