import { useState } from "react";
import { useListening } from "../../hooks/shared/useListening";
import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useStored } from "../../hooks/shared/useStored";
import { activeProfiles } from "../../storage/queries";
import Page from "../../ui/Page";
import { byId } from "../../utils/rows";
import AdSpace from "../shared/AdSpace";
import NicknameChips from "../shared/NicknameChips";
import StorageNotices from "../shared/StorageNotices";
import NoListening from "./NoListening";
import ProfileStats from "./ProfileStats";

export default function Stats() {
  const [state, listening] = [useStored(), useListening()];
  const [chosenId, setChosenId] = useState(useNicknameFilter().profileId);
  const msByDateOf = ({ id }) => listening?.get(id) ?? {};
  const hasListened = (profile) =>
    profile.hasListened || Object.values(msByDateOf(profile)).some((ms) => ms > 0);
  const profiles = [
    ...activeProfiles(state.profiles),
    ...state.profiles.filter((profile) => profile.deletedAt && hasListened(profile)),
  ];
  const chosen = byId(profiles).get(chosenId) ?? profiles[0];

  return (
    <Page scrolls>
      <StorageNotices />
      <NicknameChips scrolls profiles={profiles} value={chosen?.id} onChange={setChosenId} />
      {listening && !chosen && <NoListening />}
      {listening && chosen && (
        <ProfileStats
          profile={chosen}
          msByDate={msByDateOf(chosen)}
          hasListened={hasListened(chosen)}
        />
      )}
      <AdSpace placement="stats" />
    </Page>
  );
}
