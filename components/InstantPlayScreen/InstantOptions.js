import { Divider } from "react-native-paper";
import { windowMinutes } from "../../rules/occurrences";
import ButtonRow from "../../ui/ButtonRow";
import Cell from "../../ui/Cell";
import Field from "../../ui/Field";
import Lettering from "../../ui/Lettering";
import Strip from "../../ui/Strip";
import ToggleRow from "../../ui/ToggleRow";
import { formatCount } from "../../utils/format";
import NicknameChips from "../shared/NicknameChips";
import OrderField from "../shared/OrderField";
import TimeField from "../shared/TimeField";

const TABS = { tracks: "Tracks", schedule: "From schedule" };

function describeLength({ form, schedule, canContinue }) {
  if (form.endMinute !== null) return "The list loops until then.";
  if (!canContinue) return "Without one, the list plays once.";
  const usual = formatCount(windowMinutes(schedule), "minute");
  return `Without one, it continues for ${usual}, or plays once from the top.`;
}

export default function InstantOptions({ instant }) {
  const { form, change } = instant;
  const hasEnd = form.endMinute !== null;
  return (
    <>
      <Field label="Nickname">
        <NicknameChips
          scrolls
          value={form.profileId}
          onChange={(profileId) => change({ profileId })}
        />
      </Field>
      <OrderField value={form.order} onChange={(order) => change({ order })} />
      <ToggleRow
        label="Set an end time"
        note={describeLength(instant)}
        value={hasEnd}
        onChange={instant.setHasEnd}
      />
      {hasEnd && (
        <ButtonRow>
          <TimeField
            label="End time"
            minute={form.endMinute}
            onChange={(endMinute) => change({ endMinute })}
          />
        </ButtonRow>
      )}
      {instant.endsTomorrow && <Lettering>Ends tomorrow.</Lettering>}
      <Divider />
      <Strip role="tablist">
        {Object.entries(TABS).map(([tab, text]) => (
          <Cell
            key={tab}
            role="tab"
            aria-selected={tab === form.tab}
            text={text}
            chosen={tab === form.tab}
            onPress={() => change({ tab })}
          />
        ))}
      </Strip>
    </>
  );
}
