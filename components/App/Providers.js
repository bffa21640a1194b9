import { useState } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PALETTE } from "../../constants/palette";
import { WIDEST_PAGE } from "../../constants/spacing";
import { AppContext } from "../../context/AppContext";
import { FilterContext } from "../../context/FilterContext";
import Glyph from "../../ui/Glyph";
import { paperTheme } from "../../ui/theme";
import Messages from "./Messages";

const PAPER_SETTINGS = { icon: (props) => <Glyph {...props} /> };

export default function Providers({ app, children }) {
  const filter = useState(null);
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle="light-content" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <AppContext value={app}>
            <FilterContext value={filter}>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <Messages>{children}</Messages>
              </PaperProvider>
            </FilterContext>
          </AppContext>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: PALETTE.page },
  column: { flex: 1, width: "100%", maxWidth: WIDEST_PAGE, alignSelf: "center" },
});
