import { useState } from "react";
import { useSubmit } from "../../hooks/shared/useEdit";
import { useToday } from "../../hooks/shared/useToday";
import { addDays } from "../../rules/calendar";
import { addManualHoliday } from "../../storage/manualHolidays";
import ActionButton from "../../ui/ActionButton";
import Field from "../../ui/Field";
import ProblemText from "../../ui/ProblemText";
import ToggleRow from "../../ui/ToggleRow";
import WallClockInput from "../../ui/WallClockInput";
import { formatDate } from "../../utils/format";

const dateOf = (value) => formatDate(value, "YYYY-MM-DD");

export default function ManualHolidayForm() {
  const { submit, problemWith, clearRefusal } = useSubmit();
  // `last` is null for a holiday of one day.
  const [{ first, last }, setDates] = useState({ first: useToday(), last: null });

  function change(dates) {
    setDates({ first, last, ...dates });
    clearRefusal();
  }

  function moveFirst(date) {
    change({ first: date, last: last && last <= date ? addDays(date, 1) : last });
  }

  return (
    <>
      <Field problem={problemWith("date")}>
        <WallClockInput
          mode="date"
          label="Holiday date"
          value={Date.parse(first)}
          onChange={(value) => moveFirst(dateOf(value))}
        />
      </Field>
      <ToggleRow
        label="Several days"
        value={last !== null}
        onChange={(isOn) => change({ last: isOn ? addDays(first, 1) : null })}
      />
      {last !== null && (
        <Field label="Last day" problem={problemWith("lastDate")}>
          <WallClockInput
            // A browser's field shows a new value only when it is made again.
            key={first}
            mode="date"
            label="Last day"
            value={Date.parse(last)}
            onChange={(value) => change({ last: dateOf(value) })}
          />
        </Field>
      )}
      <ActionButton
        icon="add-outline"
        onPress={() => submit((app) => addManualHoliday(app, first, last ?? first))}
      >
        Add holiday
      </ActionButton>
      <ProblemText>{problemWith()}</ProblemText>
    </>
  );
}
