import { ErrorBoundary } from "react-error-boundary";
import { useApp } from "../../context/AppContext";
import ActionButton from "../../ui/ActionButton";
import EmptyState from "../../ui/EmptyState";

/** Catches an error in a screen. The engine lives outside React, and plays on. */
export default function ScreenBoundary({ navigation, children }) {
  const { crashReporter } = useApp();
  const canGoBack = navigation.canGoBack();
  return (
    <ErrorBoundary
      onError={(error) => crashReporter.record(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="alert-circle-outline"
          title="This screen ran into a problem"
          message="Playback and your saved data are not affected."
        >
          <ActionButton
            kind="main"
            onPress={() => (canGoBack ? navigation.popToTop() : resetErrorBoundary())}
          >
            {canGoBack ? "Back to Home" : "Try again"}
          </ActionButton>
        </EmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
