import { useTranslation } from 'react-i18next';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { usePhotoUpload } from '../../../components/media/useMedia';
import { PersonAvatar } from '../../../components/people/PersonAvatar';
import { Badge } from '../../../components/ui/Badge';
import { Flex } from '../../../components/ui/Flex';
import { BellZIcon } from '../../../components/ui/icons';
import { Text } from '../../../components/ui/Text';
import type { PersonOverview } from '../../../db/queries/personOverview';
import type { Person } from '../../../db/tables';
import { formatFullName } from '../../../domain/names';
import { findSnoozeEnd } from '../../../domain/snooze';
import { useToday } from '../../../hooks/useCurrentTime';
import { useMembers } from '../../../hooks/useMembers';
import { formatDate } from '../../../i18n/dates';
import { findFailureCode } from '../../../services/media/uploadSchedule';
import type { OpenFormProps } from '../forms/PersonFormSheet';
import { Details } from './Details';
import { PinnedNoteCard } from './PinnedNoteCard';
import { QuickActions } from './QuickActions';
import { Status } from './Status';

const AVATAR_SIZE = 72;
/** A longer name is set in smaller type, so that it does not push the rest off the screen. */
const MAX_LARGE_NAME_LENGTH = 32;

/** Everything above the timeline. */
export function Overview({ overview, onOpenForm }: { overview: PersonOverview } & OpenFormProps) {
  const { person } = overview;
  return (
    <>
      <Identity person={person} />
      <QuickActions overview={overview} onOpenForm={onOpenForm} />
      <PinnedNoteCard
        text={person.pinnedNote}
        onPress={() => onOpenForm({ name: 'pinnedNote', text: person.pinnedNote ?? '' })}
      />
      <Status overview={overview} />
      <Details overview={overview} />
    </>
  );
}

function Identity({ person }: { person: Person }) {
  const { t } = useTranslation(['person', 'followUp']);
  const today = useToday();
  const { activeMembers, getAssigneeName } = useMembers();
  const photoUpload = usePhotoUpload(person.id);
  const name = formatFullName(person);
  const isAssigned = activeMembers.some(({ id }) => id === person.assigneeId);
  const assigneeName = getAssigneeName(person.assigneeId);
  const snoozeEnd = findSnoozeEnd(person, today);
  return (
    <Flex row gap="lg">
      <PersonAvatar person={person} size={AVATAR_SIZE} />
      <Flex grow gap="xxs">
        <Text variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'subheading'} role="heading">
          {name}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {isAssigned ? t('followedBy', { name: assigneeName }) : assigneeName}
        </Text>
        {photoUpload && findFailureCode(photoUpload) !== null && (
          <Flex row>
            <UploadStatus upload={photoUpload} />
          </Flex>
        )}
        {snoozeEnd && (
          <Badge
            icon={BellZIcon}
            label={t('followUp:snooze.until', { date: formatDate(snoozeEnd, today) })}
          />
        )}
      </Flex>
    </Flex>
  );
}
