import CalendarIcon from 'lucide-react-native/icons/calendar';

import { parseTypedDate } from '@/domain/parseTypedDate';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { CalendarSheet } from './CalendarSheet';
import { IconButton } from './IconButton';
import { ParsedTextField, type ParsedFieldProps } from './ParsedTextField';
import { useDisclosure } from './useDisclosure';

/** `value` is `YYYY-MM-DD` when the text is a date, otherwise the text as typed. */
export function DateField(props: ParsedFieldProps) {
  const sheet = useDisclosure();

  return (
    <>
      <ParsedTextField
        {...props}
        parse={parseTypedDate}
        format={formatDate}
        placeholder={strings.ui.datePlaceholder}
        trailing={
          <IconButton
            icon={CalendarIcon}
            label={strings.ui.openCalendar(props.label)}
            variant="plain"
            color="textTertiary"
            onPress={sheet.open}
          />
        }
      />
      <CalendarSheet
        title={props.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={parseTypedDate(props.value)}
        onChange={props.onChange}
      />
    </>
  );
}
