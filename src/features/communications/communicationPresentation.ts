import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';

import type { Channel, CommunicationFields } from '@/domain/communication';
import type { RequestFields } from '@/domain/request';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import type { IconComponent } from '@/ui/Icon';

export const CHANNEL_ICONS: Record<Channel, IconComponent> = {
  phone: Phone,
  portal: Globe,
  letter: Mail,
  in_person: Users,
  fax: Printer,
  email: AtSign,
};

export function getCommunicationTitle({ channel, party }: CommunicationFields): string {
  return strings.communications.titles[channel](party);
}

export function getRequestLabel({ insurer, status, submittedOn }: RequestFields): string {
  return joinDetails(
    insurer,
    strings.labels.requestStatus[status],
    submittedOn && strings.requests.submittedOn(formatDate(submittedOn)),
  );
}
