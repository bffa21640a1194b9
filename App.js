import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";
import Providers from "./components/App/Providers";
import ScreenBoundary from "./components/App/ScreenBoundary";
import WhenReady from "./components/App/WhenReady";
import WhileFocused from "./components/App/WhileFocused";
import OverflowMenu from "./components/HomeScreen/OverflowMenu";
import { AdSlot } from "./components/shared/AdSlot";
import BatteryHelpScreen from "./screens/BatteryHelpScreen";
import CrashLogScreen from "./screens/CrashLogScreen";
import DayScreen from "./screens/DayScreen";
import HomeScreen from "./screens/HomeScreen";
import InstantPlayScreen from "./screens/InstantPlayScreen";
import LibraryScreen from "./screens/LibraryScreen";
import PlayerScreen from "./screens/PlayerScreen";
import ProfilesScreen from "./screens/ProfilesScreen";
import ScheduleEditorScreen from "./screens/ScheduleEditorScreen";
import SettingsScreen from "./screens/SettingsScreen";
import StatsScreen from "./screens/StatsScreen";
import GlyphButton from "./ui/GlyphButton";
import { headerTitleStyle, navigationTheme } from "./ui/theme";

preventAutoHideAsync();

const { Navigator, Screen } = createNativeStackNavigator();

function headerOptions({ navigation }) {
  return {
    animation: "fade",
    headerShadowVisible: false,
    headerTitleStyle,
    headerLeft: ({ canGoBack }) =>
      canGoBack && (
        <GlyphButton icon="arrow-back-outline" label="Back" onPress={() => navigation.goBack()} />
      ),
  };
}

function editorOptions({ route }) {
  if (route.params.anotherTimeFor) return { title: "Another time" };
  return { title: route.params.scheduleId ? "Edit schedule" : "New schedule" };
}

function wrapScreen({ navigation, children }) {
  return (
    <WhileFocused>
      <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
    </WhileFocused>
  );
}

export default function App({ runtime, adSlot }) {
  const [app] = useState(() => ({ ...runtime, adSlot: adSlot ?? new AdSlot(runtime.store) }));
  return (
    <Providers app={app}>
      <WhenReady>
        <NavigationContainer theme={navigationTheme}>
          <Navigator screenOptions={headerOptions} screenLayout={wrapScreen}>
            <Screen
              name="Home"
              component={HomeScreen}
              options={{
                title: "Today",
                headerLeft: undefined,
                headerRight: () => <OverflowMenu />,
              }}
            />
            <Screen name="Profiles" component={ProfilesScreen} options={{ title: "Nicknames" }} />
            <Screen name="Library" component={LibraryScreen} options={{ title: "Audio library" }} />
            <Screen
              name="ScheduleEditor"
              component={ScheduleEditorScreen}
              options={editorOptions}
            />
            <Screen name="Day" component={DayScreen} options={{ title: "Day view" }} />
            <Screen
              name="InstantPlay"
              component={InstantPlayScreen}
              options={{ title: "Play now" }}
            />
            <Screen name="Player" component={PlayerScreen} />
            <Screen name="Stats" component={StatsScreen} />
            <Screen name="Settings" component={SettingsScreen} />
            <Screen
              name="BatteryHelp"
              component={BatteryHelpScreen}
              options={{ title: "Battery help" }}
            />
            <Screen name="CrashLog" component={CrashLogScreen} options={{ title: "Crash log" }} />
          </Navigator>
        </NavigationContainer>
      </WhenReady>
    </Providers>
  );
}
