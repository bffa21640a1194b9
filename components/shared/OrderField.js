import ChoiceChips from "../../ui/ChoiceChips";
import Field from "../../ui/Field";

export const ORDER_NAMES = { sequential: "Sequential", random: "Random" };

const ORDERS = Object.entries(ORDER_NAMES).map(([value, label]) => ({ value, label }));

export default function OrderField({ value, onChange }) {
  return (
    <Field label="Order">
      <ChoiceChips label="Order" choices={ORDERS} value={value} onChange={onChange} />
    </Field>
  );
}
