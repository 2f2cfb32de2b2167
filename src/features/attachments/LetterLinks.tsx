import FileText from 'lucide-react-native/icons/file-text';
import { Keyboard } from 'react-native';

import { listRequestLetters } from '@/database/attachments';
import { getDisplayName } from '@/domain/attachment';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { SheetRows } from '@/ui/SheetRows';
import { useDisclosure } from '@/ui/useDisclosure';

import { openAttachment } from './attachmentRoutes';
import { describeAttachment } from './describeAttachment';

/** Opens a letter of the request above the form, which keeps its fields. The newest is one tap away. */
export function LetterLinks({ requestId }: { requestId: string }) {
  const sheet = useDisclosure();
  const { data: letters = [] } = useDatabaseQuery(['letters', requestId], (session) =>
    listRequestLetters(session, requestId),
  );
  const [newestLetter] = letters;
  if (!newestLetter) return null;

  function openLetter(attachmentId: string) {
    sheet.close();
    Keyboard.dismiss();
    openAttachment(attachmentId);
  }

  const text = strings.attachments;
  return (
    <ChipGroup>
      <Chip
        icon={FileText}
        label={text.openLetter(getDisplayName(newestLetter.fileName))}
        onPress={() => openLetter(newestLetter.id)}
      />
      {letters.length > 1 && (
        <Chip hasMenu label={text.allLetters(letters.length)} onPress={sheet.open} />
      )}
      <Sheet title={text.sectionTitle} isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetRows>
          {letters.map((letter) => (
            <ListRow
              key={letter.id}
              icon={FileText}
              title={getDisplayName(letter.fileName)}
              subtitle={describeAttachment(letter)}
              onPress={() => openLetter(letter.id)}
            />
          ))}
        </SheetRows>
      </Sheet>
    </ChipGroup>
  );
}
