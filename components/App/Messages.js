import { useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";
import { MessageContext } from "../../context/MessageContext";
import ConfirmDialog from "../../ui/ConfirmDialog";

/** Shows refusals from outside a form, and playback notices where the system has no place for them. */
export default function Messages({ children }) {
  const { notices } = useApp().device;
  const [message, setMessage] = useState(null);

  useEffect(() => notices.onPost(setMessage), [notices]);

  return (
    <MessageContext value={setMessage}>
      {children}
      {message && (
        <ConfirmDialog
          title={message.title}
          message={message.body}
          cancelLabel="OK"
          onCancel={() => setMessage(null)}
        />
      )}
    </MessageContext>
  );
}
