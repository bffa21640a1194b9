import { useState } from "react";
import { useSubmit } from "../../hooks/shared/useEdit";
import { saveProfile } from "../../storage/profileEdits";
import Field from "../../ui/Field";
import FormDialog from "../../ui/FormDialog";
import TextField from "../../ui/TextField";
import ColourSwatches from "./ColourSwatches";

export default function ProfileDialog({ profile, onClose }) {
  const [draft, setDraft] = useState(profile);
  const { submit, refusal } = useSubmit(draft.nickname);

  async function save() {
    if (await submit((app) => saveProfile(app, draft))) onClose();
  }

  return (
    <FormDialog
      title={profile.id ? "Edit nickname" : "New nickname"}
      onSave={save}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label="Nickname"
        autoCapitalize="words"
        value={draft.nickname}
        problem={refusal?.message}
        onChangeText={(nickname) => setDraft({ ...draft, nickname })}
        onSubmitEditing={save}
      />
      <Field label="Colour">
        <ColourSwatches
          value={draft.colorHex}
          onChange={(colorHex) => setDraft({ ...draft, colorHex })}
        />
      </Field>
    </FormDialog>
  );
}
