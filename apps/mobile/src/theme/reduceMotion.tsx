import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const ReduceMotionContext = createContext(false);

/** The system setting is read asynchronously, so it is read once, before any dialog mounts. */
export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

/** Reanimated has an equivalent hook, but importing it would load Reanimated at startup. */
export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
