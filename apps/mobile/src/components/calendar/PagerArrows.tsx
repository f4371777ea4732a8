import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../common/IconButton";
import type { Pager } from "./usePager";

type PagerArrowsProps = {
  pager: Pager;
  unit: "Week" | "Weeks" | "Month";
  previousTestId?: string;
  nextTestId?: string;
  /** Rendered between the arrows. */
  children?: ReactNode;
};

export function PagerArrows({
  pager,
  unit,
  previousTestId,
  nextTestId,
  children,
}: PagerArrowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous${unit}`)}
        disabled={!pager.hasPrevious}
        onPress={pager.showPrevious}
        testID={previousTestId}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t(`common.next${unit}`)}
        disabled={!pager.hasNext}
        onPress={pager.showNext}
        testID={nextTestId}
      />
    </>
  );
}
