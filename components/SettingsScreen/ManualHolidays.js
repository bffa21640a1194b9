import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { manualHolidaysOf, removeManualHoliday } from "../../storage/manualHolidays";
import Field from "../../ui/Field";
import GlyphButton from "../../ui/GlyphButton";
import RowCard from "../../ui/RowCard";
import { formatDate } from "../../utils/format";
import ManualHolidayForm from "./ManualHolidayForm";

function titleOf({ first, last }) {
  return first === last ? formatDate(first) : `${formatDate(first)} – ${formatDate(last)}`;
}

export default function ManualHolidays() {
  const edit = useEdit();
  return (
    <Field label="Your own holidays">
      <ManualHolidayForm />
      {manualHolidaysOf(useStored()).map((entry) => (
        <RowCard
          key={entry.id}
          title={titleOf(entry)}
          subtitle={entry.days > 1 && `${entry.days} days`}
          trailing={
            <GlyphButton
              icon="trash-outline"
              label={`Remove ${titleOf(entry)}`}
              onPress={() => edit((app) => removeManualHoliday(app, entry.id))}
            />
          }
        />
      ))}
    </Field>
  );
}
