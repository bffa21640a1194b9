import { PALETTE } from "../../constants/palette";
import { WEEKDAY_NAMES } from "../../constants/time";
import Cell from "../../ui/Cell";
import Glyph from "../../ui/Glyph";
import Strip from "../../ui/Strip";

export default function WeekdayToggles({ weekdays, onChange }) {
  return (
    <Strip>
      {WEEKDAY_NAMES.map((name, index) => {
        const chosen = Boolean(weekdays & (1 << index));
        return (
          <Cell
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={chosen}
            text={name.slice(0, 3)}
            chosen={chosen}
            onPress={() => onChange(weekdays ^ (1 << index))}
          >
            <Glyph
              name={chosen ? "checkmark" : "remove"}
              size={16}
              color={chosen ? PALETTE.ink : PALETTE.outline}
            />
          </Cell>
        );
      })}
    </Strip>
  );
}
