import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { nicknameOf, sharersOf, trackIdsOf } from "../../storage/queries";
import { schedulesBehind } from "../../storage/scheduleDrafts";
import Lettering from "../../ui/Lettering";
import Notice from "../../ui/Notice";
import RowCard from "../../ui/RowCard";
import Toggle from "../../ui/Toggle";
import { byId } from "../../utils/rows";
import { describeTimes } from "./describeTimes";

const TITLE = "Share the place";

function changesTo(state, partner, draft) {
  return [
    draft.trackIds.join() !== trackIdsOf(state, partner.id).join() && "tracks",
    draft.order !== partner.order && "order",
  ].filter(Boolean);
}

function describeChoice(state, draft, other) {
  const { stored, partner } = schedulesBehind(state, draft);
  if (!partner) {
    return stored?.listId === other.listId
      ? "Off: this schedule takes a copy of the tracks and the place, and goes on alone."
      : "Off: this schedule has the same tracks, but keeps a place of its own.";
  }
  const changes = changesTo(state, partner, draft);
  if (changes.length > 0) return `Saving changes the ${changes.join(" and the ")} there too.`;
  return stored && stored.listId !== partner.listId
    ? "This schedule takes over the place and the order from there."
    : "One goes on where the other stopped. They have the same tracks and order.";
}

/** The times with which the draft shares its place, or could: those of `other` and its sharers. */
export default function SharingCard({ draft, other, onChange }) {
  const { clock } = useApp().device;
  const state = useStored();
  const { partner } = schedulesBehind(state, draft);
  const left = !partner && byId(state.schedules).get(draft.sharesWith);
  const times = other
    ? [other, ...sharersOf(state, other)].filter(({ id }) => id !== draft.id)
    : [];
  const changesOthers = partner && changesTo(state, partner, draft).length > 0;

  return (
    <>
      {left && (
        <Notice
          icon="copy-outline"
          title="This schedule takes a copy"
          message={`Only one nickname's times share a place. ${nicknameOf(state, left.profileId)} keeps the tracks and the place, and ${nicknameOf(state, draft.profileId)} goes on from a copy.`}
        />
      )}
      {other && (
        <RowCard
          tone={changesOthers ? "held" : "plain"}
          icon="link-outline"
          title={TITLE}
          trailing={
            <View style={styles.toggle}>
              <Toggle label={TITLE} value={Boolean(partner)} onChange={onChange} />
            </View>
          }
        >
          <Lettering>{`With ${describeTimes(times, clock.uses24Hours())}`}</Lettering>
          <Lettering kind="cardNote" aria-live="polite">
            {describeChoice(state, draft, other)}
          </Lettering>
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { paddingRight: GAP.small } });
