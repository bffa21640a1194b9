import { useState } from "react";
import { useSubmit } from "../../hooks/shared/useEdit";
import { renameTrack } from "../../storage/trackEdits";
import FormDialog from "../../ui/FormDialog";
import TextField from "../../ui/TextField";

export default function RenameTrackDialog({ track, onClose }) {
  const [title, setTitle] = useState(track.displayTitle);
  const { submit, refusal } = useSubmit();

  async function save() {
    if (await submit((app) => renameTrack(app, track.id, title))) onClose();
  }

  return (
    <FormDialog title="Rename track" onSave={save} onCancel={onClose}>
      <TextField
        autoFocus
        label="Title"
        value={title}
        problem={refusal?.message}
        onChangeText={setTitle}
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
