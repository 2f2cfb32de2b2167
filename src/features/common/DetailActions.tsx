import { type Href, router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';

import { strings } from '@/i18n';
import { IconButton } from '@/ui/IconButton';

interface Props {
  editLabel: string;
  editHref: Href;
  onOpenMenu: () => void;
}

/** The edit and menu buttons in the header of a detail screen. */
export function DetailActions({ editLabel, editHref, onOpenMenu }: Props) {
  return (
    <>
      <IconButton icon={Pencil} label={editLabel} onPress={() => router.push(editHref)} />
      <IconButton icon={Ellipsis} label={strings.common.moreActions} onPress={onOpenMenu} />
    </>
  );
}
