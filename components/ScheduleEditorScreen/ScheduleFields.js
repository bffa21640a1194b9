import { StyleSheet } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import ButtonRow from "../../ui/ButtonRow";
import Field from "../../ui/Field";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";
import TextField from "../../ui/TextField";
import ToggleRow from "../../ui/ToggleRow";
import NicknameChips from "../shared/NicknameChips";
import OrderField from "../shared/OrderField";
import TimeField from "../shared/TimeField";
import ChooseTracks from "./ChooseTracks";
import NextUp from "./NextUp";
import WeekdayToggles from "./WeekdayToggles";

export default function ScheduleFields({ editor, track }) {
  const { ringer } = useApp().device;
  const { draft, change, problemWith } = editor;
  const set = (name) => (value) => change({ [name]: value });
  const watched = (field) => ({ problem: problemWith(field), onLayout: track(field) });

  return (
    <Stack gap="medium" style={styles.fields}>
      <Field label="Nickname" {...watched("profileId")}>
        <NicknameChips value={draft.profileId} onChange={set("profileId")} />
      </Field>
      <TextField
        label="Name (optional)"
        value={draft.name}
        onChangeText={set("name")}
        {...watched("name")}
      />
      <Field {...watched("time")}>
        <ButtonRow>
          <TimeField label="Start time" minute={draft.startMinute} onChange={set("startMinute")} />
          <TimeField label="End time" minute={draft.endMinute} onChange={set("endMinute")} />
        </ButtonRow>
        {draft.endMinute < draft.startMinute && (
          <Lettering kind="note">Ends the next day.</Lettering>
        )}
      </Field>
      <Field label="Days" {...watched("weekdays")}>
        <WeekdayToggles weekdays={draft.weekdays} onChange={set("weekdays")} />
      </Field>
      <Field {...watched("trackIds")}>
        <ChooseTracks trackIds={draft.trackIds} onChange={set("trackIds")} />
      </Field>
      <OrderField value={draft.order} onChange={set("order")} />
      <Stack gap="hair">
        <ToggleRow
          label="Skip holidays"
          value={draft.skipHolidays}
          onChange={set("skipHolidays")}
        />
        {ringer.isReadable && (
          <ToggleRow
            label="Play in silent mode"
            note="Do Not Disturb counts as silent."
            value={draft.playInSilent}
            onChange={set("playInSilent")}
          />
        )}
        <ToggleRow label="Enabled" value={draft.enabled} onChange={set("enabled")} />
      </Stack>
      {draft.trackIds.length > 0 && <NextUp draft={draft} onChange={set("placeMoves")} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: GAP.gutter } });
