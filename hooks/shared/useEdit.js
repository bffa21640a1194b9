import { useRef, useState } from "react";
import { useApp } from "../../context/AppContext";
import { useShowMessage } from "../../context/MessageContext";
import { Refusal } from "../../utils/Refusal";

/** Resolves to the Refusal that `edit` ended in, or to null. Any other error is logged first. */
async function refusalOf(app, edit) {
  try {
    await edit(app);
    return null;
  } catch (error) {
    if (error.name === "Refusal") return error;
    app.crashReporter.record(error);
    return new Refusal(`That didn't work: ${error.message}`);
  }
}

/** Returns a function that runs an edit, and shows a message if it is refused. */
export function useEdit() {
  const app = useApp();
  const showMessage = useShowMessage();
  return async (edit) => {
    const refusal = await refusalOf(app, edit);
    if (refusal) showMessage({ title: "Nothing was changed", body: refusal.message });
    return !refusal;
  };
}

/**
 * For a form, which shows a refusal itself, beside the field that it concerns. The refusal goes
 * once `input`, the state that the form submits, is no longer what was refused.
 */
export function useSubmit(input) {
  const app = useApp();
  const [refused, setRefused] = useState(null);
  const refusal = refused && refused.input === input ? refused.refusal : null;
  const busy = useRef(false);
  return {
    refusal,
    clearRefusal: () => setRefused(null),
    /** With no `field`, the refusal that concerns none. */
    problemWith: (field) => (refusal && refusal.field === field ? refusal.message : undefined),

    /** Resolves to true if it was saved. A second tap during a save does nothing. */
    async submit(edit) {
      if (busy.current) return false;
      busy.current = true;
      const result = await refusalOf(app, edit);
      busy.current = false;
      setRefused(result && { refusal: result, input });
      return !result;
    },
  };
}
