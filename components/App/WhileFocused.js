/** A phone keeps the screens under the top one laid out, and shows them during transitions. */
export default function WhileFocused({ children }) {
  return children;
}
