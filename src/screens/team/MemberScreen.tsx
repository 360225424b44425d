import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Flex } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import { memberLoadsQuery } from '../../db/queries/members';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { MemberActions } from './MemberActions';
import { TeamFrame } from './TeamFrame';

export function MemberScreen() {
  const memberId = useRouteParameter('memberId');
  return (
    <ManagerOnly>
      <MemberDetails memberId={memberId} />
    </ManagerOnly>
  );
}

function MemberDetails({ memberId }: { memberId: string }) {
  const { t } = useTranslation(['team', 'common']);
  const members = useLocalQuery(memberLoadsQuery);
  const name = useMembers().getAuthorName(memberId);

  if (!members.data) return <LoadingScreen queries={[members]} />;
  const member = members.data.find(({ id }) => id === memberId);
  if (!member) return <MissingScreen title={t('missingTitle')} />;
  return (
    <TeamFrame>
      <Flex gap="sm">
        <Flex align="center">
          <Avatar name={name} size={88} />
        </Flex>
        <Text variant="subheading" role="heading" align="center">
          {name}
        </Text>
        <Text color="textSecondary" align="center" selectable>
          {member.email}
        </Text>
        <Flex row wrap gap="sm" justify="center">
          <Badge
            label={t(`common:roles.${member.role}`)}
            tone={member.active ? 'accent' : 'neutral'}
          />
          {member.active ? (
            <Badge label={t('personCount', { count: member.personCount })} />
          ) : (
            <Badge label={t('inactive')} tone="warning" />
          )}
        </Flex>
      </Flex>
      <MemberActions member={member} />
    </TeamFrame>
  );
}
