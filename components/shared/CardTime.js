import { useApp } from "../../context/AppContext";
import Lettering from "../../ui/Lettering";
import { formatTimeOfDay } from "../../utils/format";

/** A schedule's start, large, and its end, small. It goes inside a row's figure. */
export default function CardTime({ schedule: { startMinute, endMinute } }) {
  const uses24Hours = useApp().device.clock.uses24Hours();
  // With AM and PM, one line would leave the title no room.
  const dash = uses24Hours ? " – " : "\n– ";
  return (
    <>
      <Lettering kind="heading" role={undefined} maxFontSizeMultiplier={1.3}>
        {formatTimeOfDay(startMinute, uses24Hours)}
      </Lettering>
      <Lettering kind="cardNote">{dash + formatTimeOfDay(endMinute, uses24Hours)}</Lettering>
    </>
  );
}
