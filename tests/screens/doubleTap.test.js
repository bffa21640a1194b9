import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { PaperProvider } from "react-native-paper";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import ChoiceChips from "../../ui/ChoiceChips";
import ConfirmDialog from "../../ui/ConfirmDialog";
import GlyphButton from "../../ui/GlyphButton";
import RowCard from "../../ui/RowCard";
import Toggle from "../../ui/Toggle";
import ToggleRow from "../../ui/ToggleRow";
import { touchAfter } from "../support/screens/touches";

const NO_ICONS = { icon: () => null };
const show = (content) => render(<PaperProvider settings={NO_ICONS}>{content}</PaperProvider>);
const press = (text) => (touch) => fireEvent.press(screen.getByText(text), touch);
const pressLabelled = (label) => (touch) => fireEvent.press(screen.getByLabelText(label), touch);

async function flipSwitch(touch) {
  await fireEvent(screen.getByLabelText("Second"), "startShouldSetResponderCapture", touch);
  await fireEvent(screen.getByLabelText("Second"), "valueChange", true);
}

const CONTROLS = [
  ["button", (act) => <ActionButton onPress={act}>Second</ActionButton>, press("Second")],
  [
    "icon",
    (act) => <GlyphButton icon="add" label="Second" onPress={act} />,
    pressLabelled("Second"),
  ],
  ["row", (act) => <RowCard title="Second" onPress={act} />, press("Second")],
  [
    "chip",
    (act) => <ChoiceChips choices={[{ value: 1, label: "Second" }]} onChange={act} />,
    pressLabelled("Second"),
  ],
  ["switch", (act) => <Toggle label="Second" value={false} onChange={act} />, flipSwitch],
  ["switch's label", (act) => <ToggleRow label="Second" onChange={act} />, press("Second")],
  [
    "dialog's backdrop",
    (act) => <ConfirmDialog title="Second" onCancel={act} />,
    (touch) => fireEvent.press(screen.getByTestId("modal-backdrop", { hidden: true }), touch),
  ],
];

describe.each(CONTROLS)("a %s that takes the place of the tapped button", (name, draw, tap) => {
  function Swapping({ act }) {
    const [isSwapped, setIsSwapped] = useState(false);
    if (isSwapped) return draw(act);
    return <ActionButton onPress={() => setIsSwapped(true)}>First</ActionButton>;
  }

  test.each([
    ["ignores the second half of a double tap", () => touchAfter(200, { offBy: 10 }), 0],
    ["takes a later tap", () => touchAfter(600), 1],
    ["takes a quick tap on another spot", () => touchAfter(100, { offBy: 48 }), 1],
    ["takes a screen reader's action", () => ({ nativeEvent: {} }), 1],
  ])("%s", async (title, secondTouch, calls) => {
    const act = jest.fn();
    await show(<Swapping act={act} />);
    await press("First")(touchAfter(5000));
    await tap(secondTouch());
    expect(act).toHaveBeenCalledTimes(calls);
  });
});

test("every fast tap on one control counts", async () => {
  const next = jest.fn();
  await show(<GlyphButton icon="play-skip-forward" label="Next" onPress={next} />);
  for (const gapMs of [5000, 80, 80, 80]) await pressLabelled("Next")(touchAfter(gapMs));
  expect(next).toHaveBeenCalledTimes(4);
});

test("a double tap on a bin spares the item that its row is recycled for", async () => {
  function Queue() {
    const [first, setFirst] = useState(1);
    return (
      <CardList
        items={[first]}
        keyOf={String}
        renderRow={(number) => (
          <RowCard
            title={`Item ${number}`}
            trailing={<GlyphButton icon="trash" label="Bin" onPress={() => setFirst(number + 1)} />}
          />
        )}
      />
    );
  }
  await show(<Queue />);
  const bin = screen.getByLabelText("Bin");
  await fireEvent.press(bin, touchAfter(5000));
  expect(screen.getByLabelText("Bin")).toBe(bin);
  await fireEvent.press(bin, touchAfter(150));
  expect(screen.getByText("Item 2")).toBeOnTheScreen();
});
