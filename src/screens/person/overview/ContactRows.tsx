import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../../components/feedback';
import { useContactActions } from '../../../components/followUp/useContactActions';
import { IconButton } from '../../../components/ui/IconButton';
import {
  ArrowSquareOutIcon,
  AtIcon,
  ChatTextIcon,
  EnvelopeSimpleIcon,
  PaperPlaneTiltIcon,
  PhoneIcon,
  PlusIcon,
  WhatsappLogoIcon,
} from '../../../components/ui/icons';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { updatePerson } from '../../../db/repositories/people';
import type { Person } from '../../../db/tables';
import { buildEmailUrl } from '../../../domain/contactChannels';
import { formatPhoneNumber } from '../../../domain/phoneNumbers';
import {
  buildProfileUrl,
  findSocialNetwork,
  SOCIAL_NETWORK_OPTIONS,
  type SocialNetwork,
} from '../../../domain/socialNetworks';
import { useAdapters } from '../../../hooks/useAppContext';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { hrefs } from '../../../navigation/hrefs';
import { showSnackbar } from '../../../stores/snackbarStore';
import { ValueRow } from './ValueRow';

export function ContactRows({ person }: { person: Person }) {
  return (
    <>
      <PhoneRow person={person} />
      {person.email ? <EmailRow email={person.email} /> : null}
      {person.socialHandle ? <SocialRow person={person} handle={person.socialHandle} /> : null}
    </>
  );
}

function PhoneRow({ person }: { person: Person }) {
  const { t } = useTranslation(['person', 'common']);
  const { messagePerson } = useContactActions();
  const messageButtons = (
    <>
      <IconButton
        icon={ChatTextIcon}
        tone="accent"
        label={t('contact.sms')}
        onPress={() => messagePerson(person, 'sms')}
      />
      <IconButton
        icon={WhatsappLogoIcon}
        tone="accent"
        label={t('contact.whatsApp')}
        onPress={() => messagePerson(person, 'whatsApp')}
      />
    </>
  );
  const addButton = (
    <IconButton
      icon={PlusIcon}
      tone="accent"
      label={t('contact.addPhone')}
      onPress={() => router.navigate(hrefs.personEdit(person.id))}
    />
  );
  return (
    <ValueRow
      icon={PhoneIcon}
      label={t('common:fields.phone')}
      value={person.phone ? formatPhoneNumber(person.phone) : t('contact.noPhone')}
      controls={person.phone ? messageButtons : addButton}
    />
  );
}

function EmailRow({ email }: { email: string }) {
  const { t } = useTranslation(['person', 'common']);
  const openLink = useLinkOpener();
  return (
    <ValueRow
      icon={EnvelopeSimpleIcon}
      label={t('common:fields.email')}
      value={email}
      controls={
        <IconButton
          icon={PaperPlaneTiltIcon}
          tone="accent"
          label={t('contact.email')}
          onPress={() => openLink(buildEmailUrl(email))}
        />
      }
    />
  );
}

/** Quick capture stores a handle without its network, so the first opening asks for it. */
function SocialRow({ person, handle }: { person: Person; handle: string }) {
  const { t } = useTranslation(['person', 'common']);
  const workspace = useWorkspace();
  const openLink = useLinkOpener();
  const [isChoosingNetwork, setIsChoosingNetwork] = useState(false);
  const network = findSocialNetwork(person.socialNetwork);
  const openProfile = (socialNetwork: SocialNetwork) =>
    openLink(buildProfileUrl(socialNetwork, handle));

  return (
    <>
      <ValueRow
        icon={AtIcon}
        label={network?.label ?? t('common:fields.socialHandle')}
        value={handle}
        controls={
          <IconButton
            icon={ArrowSquareOutIcon}
            tone="accent"
            label={t('contact.openProfile')}
            onPress={() => (network ? openProfile(network.value) : setIsChoosingNetwork(true))}
          />
        }
      />
      {isChoosingNetwork && (
        <OptionSheet
          title={t('contact.chooseNetwork')}
          options={SOCIAL_NETWORK_OPTIONS}
          onSelect={socialNetwork =>
            reportSave(updatePerson(workspace, person.id, { socialNetwork }), () =>
              openProfile(socialNetwork),
            )
          }
          onClose={() => setIsChoosingNetwork(false)}
        />
      )}
    </>
  );
}

function useLinkOpener(): (url: string) => void {
  const { t } = useTranslation('person');
  const { links } = useAdapters();
  return url => void links.openUrl(url).catch(() => showSnackbar(t('contact.noApp')));
}
