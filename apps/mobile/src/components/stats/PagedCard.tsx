import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { PagerArrows } from "../calendar/PagerArrows";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

type PagedCardProps = Pick<ComponentProps<typeof PagerArrows>, "pager" | "unit" | "children"> & {
  title: string;
  subtitle?: string;
  titleTestId?: string;
};

/** A titled card that shows arrows when `pager` has more than one page. */
export function PagedCard({
  pager,
  unit,
  title,
  subtitle,
  titleTestId,
  children,
}: PagedCardProps): ReactNode {
  return (
    <Card className="px-4 pt-1.5 pb-3">
      <View className="-mr-2 mb-1 min-h-8 flex-row items-center">
        <View accessible aria-live="polite" className="flex-1 py-1.5">
          <Text variant="label" tone="muted" testID={titleTestId}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {(pager.hasPrevious || pager.hasNext) && <PagerArrows pager={pager} unit={unit} />}
      </View>
      {children}
    </Card>
  );
}
