import { StyleSheet } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import ActionButton from "../../ui/ActionButton";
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
import PlaceCard from "./PlaceCard";
import SharingCard from "./SharingCard";
import WeekdayToggles from "./WeekdayToggles";

export default function ScheduleFields({ editor, track }) {
  const { ringer } = useApp().device;
  const { draft, change, problemWith } = editor;
  const hasTracks = draft.trackIds.length > 0;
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
      <SharingCard draft={draft} other={editor.possiblePartner} onChange={editor.setSharing} />
      {hasTracks && (
        <ActionButton icon="add-outline" onPress={editor.addAnotherTime}>
          {editor.needsSaving ? "Save and add another time" : "Add another time"}
        </ActionButton>
      )}
      <Stack gap="hair">
        <ToggleRow
          label="Skip holidays"
          value={draft.skipHolidays}
          onChange={set("skipHolidays")}
        />
        <ToggleRow
          label="Play in silent mode"
          note={
            ringer.isReadable
              ? "Do Not Disturb counts as silent."
              : "Applies on Android only. Here, a schedule plays either way."
          }
          value={draft.playInSilent}
          onChange={set("playInSilent")}
        />
        <ToggleRow label="Enabled" value={draft.enabled} onChange={set("enabled")} />
      </Stack>
      {hasTracks && <PlaceCard draft={draft} onChange={set("placeMoves")} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: GAP.gutter } });
