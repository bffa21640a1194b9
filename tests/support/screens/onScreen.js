import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../../App";

/** Opens the native screens on a family's fake phone. */
export async function showApp({ phone, until }, props) {
  const runtime = await phone.openApp();
  const user = {
    runtime,
    settle: () => act(() => phone.settle()),
    waitUntil: (when) => act(() => until(when)),

    async tap(name, role = "button") {
      await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
      await user.settle();
    },

    async flip(label) {
      const toggle = await screen.findByLabelText(label);
      await fireEvent(toggle, "valueChange", !toggle.props.on);
      await user.settle();
    },

    async leave() {
      await screen.unmount();
      await phone.leaveApp();
    },
  };
  await render(<App runtime={runtime} {...props} />);
  await user.settle();
  return user;
}
