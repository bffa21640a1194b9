import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import { describeSpot } from "../shared/describeSpot";

export default function WayBackButton({ spot }) {
  const { engine } = useApp();
  return (
    <ActionButton kind="main" icon="arrow-undo-outline" onPress={() => engine.goBack(spot)}>
      {`Back to ${describeSpot(useStored(), spot)}`}
    </ActionButton>
  );
}
