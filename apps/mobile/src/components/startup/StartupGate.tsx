import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useActions, useAppState } from "../../store/storeContext";
import { useAppFonts } from "../../theme/useAppFonts";
import { FailureScreen } from "./FailureScreen";

/** Holds the splash screen until fonts and data are ready, and handles load and render errors. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { loadData } = useActions();
  const loadStatus = useAppState((state) => state.loadStatus);
  const areFontsReady = useAppFonts();
  const isReady = areFontsReady && loadStatus !== "loading";

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (loadStatus === "unreadable" || loadStatus === "unsupportedSchema") {
    return <FailureScreen reason={loadStatus} onRetry={loadData} />;
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen reason="renderFailed" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
