import { useState } from "react";
import { useSubmit } from "../../hooks/shared/useEdit";
import { renameGroup, renameTrack } from "../../storage/trackEdits";
import FormDialog from "../../ui/FormDialog";
import TextField from "../../ui/TextField";

/** Renames a `group` or a `track`. */
export default function RenameDialog({ group, track, onClose }) {
  const [text, setText] = useState(group ? group.name : track.displayTitle);
  const { submit, refusal } = useSubmit(text);

  async function save() {
    const rename = group ? renameGroup : renameTrack;
    if (await submit((app) => rename(app, (group ?? track).id, text))) onClose();
  }

  return (
    <FormDialog title={group ? "Rename group" : "Rename track"} onSave={save} onCancel={onClose}>
      <TextField
        autoFocus
        label={group ? "Name" : "Title"}
        value={text}
        problem={refusal?.message}
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
