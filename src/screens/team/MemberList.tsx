import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { LinkRow } from '../../components/ui/LinkRow';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { memberLoadsQuery, type MemberLoad } from '../../db/queries/members';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { hrefs } from '../../navigation/hrefs';

export function MemberList() {
  const { t } = useTranslation(['team', 'common']);
  const members = useLocalQuery(memberLoadsQuery);
  const { getAuthorName } = useMembers();
  if (!members.data) return <QueryStatus queries={[members]} />;

  const activeMembers = members.data.filter(member => member.active);
  // A deleted account cannot be reactivated, so it is listed only until its people are reassigned.
  const inactiveMembers = members.data.filter(
    member => !member.active && (member.authUid !== null || member.personCount > 0),
  );

  const renderMember = ({ id, role, active, personCount: count }: MemberLoad) => {
    const roleName = t(`common:roles.${role}`);
    return (
      <LinkRow
        key={id}
        leading={<Avatar name={getAuthorName(id)} />}
        title={getAuthorName(id)}
        subtitle={active ? `${roleName} · ${t('personCount', { count })}` : roleName}
        href={hrefs.member(id)}
      >
        {!active && count > 0 && <Badge tone="warning" label={t('unassignedCount', { count })} />}
      </LinkRow>
    );
  };

  return (
    <View>
      {activeMembers.map(renderMember)}
      {inactiveMembers.length > 0 && <SectionHeader title={t('inactiveMembers')} />}
      {inactiveMembers.map(renderMember)}
    </View>
  );
}
