import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { SECOND_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import EmptyState from "../../ui/EmptyState";

const EXPLAIN_AFTER_MS = 1.5 * SECOND_MS;

/** Holds the screens back until the store has been read, so that no empty state flashes by. */
export default function WhenReady({ children }) {
  const { ready, device } = useApp();
  const [isReady, setIsReady] = useState(false);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), EXPLAIN_AFTER_MS);
    ready.then(() => {
      clearTimeout(timer);
      setIsReady(true);
      hide();
    });
    return () => clearTimeout(timer);
  }, [ready]);

  if (isReady) return children;
  if (!isSlow || device.system.name !== "web") return null;
  return (
    <EmptyState
      icon="copy-outline"
      title="Open in another tab"
      message="One tab at a time plays and saves. Close the other one, and this tab takes over."
    />
  );
}
