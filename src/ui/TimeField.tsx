import Clock from 'lucide-react-native/icons/clock';

import { strings } from '@/i18n';
import { formatTime } from '@/i18n/formatDate';

import { ClockSheet } from './ClockSheet';
import { IconButton } from './IconButton';
import { ParsedTextField, type ParsedFieldProps } from './ParsedTextField';
import { parseTypedTime } from './timeText';
import { useDisclosure } from './useDisclosure';

const DEFAULT_TIME = '09:00';

/** `value` is `HH:mm` when the text is a time, otherwise the text as typed. */
export function TimeField(props: ParsedFieldProps) {
  const sheet = useDisclosure();

  return (
    <>
      <ParsedTextField
        {...props}
        parse={parseTypedTime}
        format={formatTime}
        placeholder={strings.ui.timePlaceholder}
        trailing={
          <IconButton
            icon={Clock}
            label={strings.ui.openClock(props.label)}
            variant="plain"
            color="textTertiary"
            onPress={sheet.open}
          />
        }
      />
      <ClockSheet
        title={props.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={parseTypedTime(props.value) ?? DEFAULT_TIME}
        onChange={props.onChange}
      />
    </>
  );
}
