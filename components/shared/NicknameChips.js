import { useStored } from "../../hooks/shared/useStored";
import { activeProfiles } from "../../storage/queries";
import ChoiceChips from "../../ui/ChoiceChips";
import { profileLabel } from "./profileLabel";

/** `profiles` defaults to the nicknames in use. With `offersEveryone`, null is a choice too. */
export default function NicknameChips({ profiles, offersEveryone, ...props }) {
  const state = useStored();
  const choices = (profiles ?? activeProfiles(state.profiles)).map((profile) => ({
    value: profile.id,
    label: profileLabel(profile),
    colour: profile.colorHex,
  }));
  if (offersEveryone) choices.unshift({ value: null, label: "Everyone" });
  return <ChoiceChips label="Nickname" choices={choices} {...props} />;
}
