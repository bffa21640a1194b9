jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// There is no layout here, so lists are told that they have room.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 80 }),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

// An icon's character would count as part of its button's name.
jest.mock("@expo/vector-icons/Ionicons", () => () => null);

// draggable-flatlist passes dependency lists, which Reanimated warns of at every row.
const { configureReanimatedLogger, ReanimatedLogLevel } = require("react-native-reanimated");

configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Paper's fades outlive the last test, and must end before the environment does.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 600)));
