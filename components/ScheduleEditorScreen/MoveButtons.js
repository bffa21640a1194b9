import { StyleSheet } from "react-native";
import { GAP } from "../../constants/spacing";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";

const LABELS = { up: "Move up", down: "Move down", top: "Move to top", bottom: "Move to bottom" };

/** `moves` is from `movesOf` in rules/arranging.js. */
export default function MoveButtons({ moves, onMove }) {
  return (
    <ButtonRow>
      {Object.entries(LABELS).map(([move, label]) => (
        <ActionButton
          key={move}
          disabled={!moves[move]}
          style={styles.half}
          onPress={() => onMove(moves[move])}
        >
          {label}
        </ActionButton>
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: "45%", paddingHorizontal: GAP.tight },
});
