import { type RefObject, useRef } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from "react-native";

/** Leaves part of the preceding chip visible. */
const SCROLL_MARGIN = 48;

type ChipScroll = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Call from the `onLayout` of the selected chip. */
  scrollChipIntoView(event: LayoutChangeEvent): void;
};

/** Keeps the selected chip of a horizontal ScrollView inside the viewport. */
export function useChipScroll(): ChipScroll {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const viewport = useRef({ offset: 0, width: windowWidth });

  return {
    scrollViewProps: {
      ref: scrollRef,
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      keyboardShouldPersistTaps: "handled",
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.x;
      },
      onLayout: ({ nativeEvent }) => {
        viewport.current.width = nativeEvent.layout.width;
      },
    },
    scrollChipIntoView: ({ nativeEvent: { layout } }) => {
      const { offset, width } = viewport.current;
      const isVisible = layout.x >= offset && layout.x + layout.width <= offset + width;
      if (!isVisible) scrollRef.current?.scrollTo({ x: layout.x - SCROLL_MARGIN, animated: false });
    },
  };
}
