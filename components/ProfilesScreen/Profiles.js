import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useEdit } from "../../hooks/shared/useEdit";
import { useListening } from "../../hooks/shared/useListening";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { summarise } from "../../rules/listening";
import { deleteProfile } from "../../storage/profileEdits";
import { activeProfiles } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import ConfirmDialog from "../../ui/ConfirmDialog";
import EmptyState from "../../ui/EmptyState";
import GlyphButton from "../../ui/GlyphButton";
import Page from "../../ui/Page";
import RowCard from "../../ui/RowCard";
import { formatCount } from "../../utils/format";
import { leastUsedColour } from "./leastUsedColour";
import ProfileDialog from "./ProfileDialog";

export default function Profiles({ startsAdding }) {
  const navigation = useNavigation();
  const edit = useEdit();
  const [state, listening, today] = [useStored(), useListening(), useToday()];
  const profiles = activeProfiles(state.profiles);
  const blank = { nickname: "", colorHex: leastUsedColour(profiles) };
  const [editing, setEditing] = useState(startsAdding ? blank : null);
  const [deleting, setDeleting] = useState(null);

  function describe({ id }) {
    const count = state.schedules.filter((schedule) => schedule.profileId === id).length;
    const { todayMinutes } = summarise(listening?.get(id) ?? {}, today);
    return formatCount(count, "schedule") + (listening ? ` · ${todayMinutes} min today` : "");
  }

  function confirmDelete() {
    setDeleting(null);
    edit((app) => deleteProfile(app, deleting.id));
  }

  const isFirstRun = startsAdding && profiles.length > 0;
  return (
    <Page
      footer={
        <>
          <ActionButton
            kind={isFirstRun ? "second" : "main"}
            icon="add-outline"
            onPress={() => setEditing(blank)}
          >
            Add nickname
          </ActionButton>
          {isFirstRun && (
            <ActionButton kind="main" onPress={() => navigation.goBack()}>
              Done
            </ActionButton>
          )}
        </>
      }
    >
      <CardList
        items={profiles}
        empty={
          <EmptyState
            icon="people-outline"
            title="No nicknames yet"
            message="Add one for each listener."
          />
        }
        renderRow={(profile) => (
          <RowCard
            icon="person-outline"
            iconGround={profile.colorHex}
            title={profile.nickname}
            subtitle={describe(profile)}
            onPress={() => setEditing(profile)}
            trailing={
              <GlyphButton
                icon="trash-outline"
                label={`Delete ${profile.nickname}`}
                onPress={() => setDeleting(profile)}
              />
            }
          />
        )}
      />
      {editing && <ProfileDialog profile={editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <ConfirmDialog
          title={`Delete ${deleting.nickname}?`}
          message="This nickname's schedules are removed. Its listening history stays in Stats, marked “(deleted)”."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}
