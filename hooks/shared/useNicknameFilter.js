import { useContext } from "react";
import { FilterContext } from "../../context/FilterContext";
import { activeProfiles } from "../../storage/queries";
import { byId } from "../../utils/rows";
import { useStored } from "./useStored";

export function useNicknameFilter() {
  const [chosenId, setProfileId] = useContext(FilterContext);
  const state = useStored();
  const profiles = activeProfiles(state.profiles);
  const profileId = byId(profiles).has(chosenId) ? chosenId : null;
  return {
    profileId,
    setProfileId,
    schedules: state.schedules.filter((row) => !profileId || row.profileId === profileId),
    /** Whom a new schedule or instant play is for, when there is no doubt. */
    likelyProfileId: profileId ?? (profiles.length === 1 ? profiles[0].id : null),
  };
}
