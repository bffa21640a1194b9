import ChoiceChips from "../../ui/ChoiceChips";
import Field from "../../ui/Field";

const ORDERS = [
  { value: "sequential", label: "Sequential" },
  { value: "random", label: "Random" },
];

export default function OrderField({ value, onChange }) {
  return (
    <Field label="Order">
      <ChoiceChips label="Order" choices={ORDERS} value={value} onChange={onChange} />
    </Field>
  );
}
