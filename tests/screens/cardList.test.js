import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import CardList from "../../ui/CardList";

function listOf(titles) {
  return <CardList items={titles} keyOf={String} renderRow={(title) => <Text>{title}</Text>} />;
}

function layoutHandlerAbove(element) {
  return element.props.onLayout ?? layoutHandlerAbove(element.parent);
}

test.each([[["one", "two"]], [[]]])(
  "a row's size that is reported after the list shrank to %j is ignored",
  async (left) => {
    await render(listOf(["one", "two", "three"]));
    const reportLayout = layoutHandlerAbove(screen.getByText("three"));
    await screen.rerender(listOf(left));
    await act(() => reportLayout({ nativeEvent: { layout: { width: 360, height: 99 } } }));
    expect(screen.queryAllByText(/./).map((row) => row.props.children)).toEqual(left);
  },
);
