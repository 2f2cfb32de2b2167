import { useState } from 'react';

import { type AttachmentSummary, renameAttachment } from '@/database/attachments';
import { getDisplayName, MAX_DISPLAY_NAME_LENGTH } from '@/domain/attachment';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { TextField } from '@/ui/TextField';

const text = strings.attachments.rename;

export function RenameForm({
  attachment,
  onSaved,
}: {
  attachment: AttachmentSummary;
  onSaved: () => void;
}) {
  const [name, setName] = useState(getDisplayName(attachment.fileName));
  const [errorMessage, setErrorMessage] = useState<string>();
  const rename = useDatabaseMutation((session) => renameAttachment(session, attachment.id, name), {
    onError: () => setErrorMessage(text.failed),
  });

  function changeName(nextName: string) {
    setName(nextName);
    setErrorMessage(undefined);
  }

  function saveName() {
    if (!name.trim()) return setErrorMessage(text.required);
    rename.mutate(undefined, {
      onSuccess() {
        playSuccessHaptic();
        onSaved();
      },
    });
  }

  return (
    <>
      <TextField
        label={text.label}
        value={name}
        error={errorMessage}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      <Button label={text.save} isLoading={rename.isPending} onPress={saveName} />
    </>
  );
}
