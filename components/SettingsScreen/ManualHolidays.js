import { useState } from "react";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { addManualHoliday, removeManualHoliday } from "../../storage/holidays";
import ActionButton from "../../ui/ActionButton";
import Field from "../../ui/Field";
import GlyphButton from "../../ui/GlyphButton";
import RowCard from "../../ui/RowCard";
import WallClockInput from "../../ui/WallClockInput";
import { formatDate } from "../../utils/format";

export default function ManualHolidays() {
  const edit = useEdit();
  const [date, setDate] = useState(useToday());
  const manual = useStored().holidays.filter(({ source }) => source === "manual");
  manual.sort((a, b) => b.date.localeCompare(a.date));

  return (
    <Field label="Your own holidays">
      <WallClockInput
        mode="date"
        label="Holiday date"
        value={Date.parse(date)}
        onChange={(value) => setDate(formatDate(value, "YYYY-MM-DD"))}
      />
      <ActionButton icon="add-outline" onPress={() => edit((app) => addManualHoliday(app, date))}>
        Add holiday
      </ActionButton>
      {manual.map((holiday) => (
        <RowCard
          key={holiday.id}
          title={formatDate(holiday.date)}
          trailing={
            <GlyphButton
              icon="trash-outline"
              label={`Remove ${formatDate(holiday.date)}`}
              onPress={() => edit((app) => removeManualHoliday(app, holiday.id))}
            />
          }
        />
      ))}
    </Field>
  );
}
