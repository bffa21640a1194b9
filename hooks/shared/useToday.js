import { useApp } from "../../context/AppContext";
import { dateAt } from "../../rules/calendar";
import { useEmitted } from "./useEmitted";

export function useToday() {
  const { engine, device } = useApp();
  return useEmitted(engine.events, () => dateAt(device.clock.now(), device.clock.offsetAt));
}
