import { fireEvent, screen } from "@testing-library/react-native";
import { leastUsedColour } from "../../components/ProfilesScreen/leastUsedColour";
import { PROFILE_COLOURS } from "../../constants/palette";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

const type = (text) => fireEvent.changeText(screen.getByLabelText("Nickname"), text);

async function openNicknames() {
  const user = await showApp(await familyWith());
  await user.tap("Menu");
  await user.tap("Nicknames", "menuitem");
  return user;
}

test("an error stays until its field changes, and is back if that is refused too", async () => {
  const user = await openNicknames();
  await user.tap("Add nickname");
  await type("mina");
  await user.tap("Save");
  await user.tap("Blue", "radio");
  expect(screen.getByText(/already exists/)).toBeOnTheScreen();
  await type("MINA");
  expect(screen.queryByText(/already exists/)).toBeNull();
  await user.tap("Save");
  expect(screen.getByText(/already exists/)).toBeOnTheScreen();
});

test("a new nickname is offered a colour that is free", async () => {
  const user = await openNicknames();
  await user.tap(/^Mina/);
  await user.tap("Orange", "radio");
  await user.tap("Save");
  await user.tap("Add nickname");
  expect(screen.getByRole("radio", { name: "Yellow" })).toBeChecked();
});

test("with every colour taken, it is one that the fewest have", () => {
  const profiles = [...PROFILE_COLOURS, PROFILE_COLOURS[0]].map(({ hex }) => ({ colorHex: hex }));
  expect(leastUsedColour(profiles)).toBe(PROFILE_COLOURS[1].hex);
});
