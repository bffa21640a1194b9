import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import NicknameChips from "./NicknameChips";

export default function NicknameFilter() {
  const { profileId, setProfileId } = useNicknameFilter();
  return <NicknameChips scrolls offersEveryone value={profileId} onChange={setProfileId} />;
}
