import {
  ArrowRightIcon,
  ChatCircleIcon,
  ChatTextIcon,
  HandsPrayingIcon,
  HouseIcon,
  ListChecksIcon,
  MicrophoneIcon,
  NotePencilIcon,
  PhoneIcon,
  UsersIcon,
} from '../../components/ui/icons';

export const ENTRY_ICONS = {
  call: PhoneIcon,
  visit: HouseIcon,
  meeting: UsersIcon,
  message: ChatTextIcon,
  note: NotePencilIcon,
  comment: ChatCircleIcon,
  prayer: HandsPrayingIcon,
  voiceNote: MicrophoneIcon,
  task: ListChecksIcon,
  stepChange: ArrowRightIcon,
};
