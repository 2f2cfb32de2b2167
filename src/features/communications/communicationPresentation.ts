import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';

import type { Channel, CommunicationFields } from '@/domain/communication';
import { strings } from '@/i18n';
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

export function getContactSummary({ contactName, contactRole }: CommunicationFields): string {
  return [contactName, contactRole].filter(Boolean).join(' · ');
}
