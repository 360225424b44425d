import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { membersQuery } from '../db/queries/members';
import type { Member } from '../db/tables';
import { useLocalQuery } from './useLocalQuery';

export interface MemberDirectory {
  activeMembers: Member[];
  getAuthorName: (memberId: string) => string;
  /** Returns "Unassigned" for null, and for a member who is no longer active. */
  getAssigneeName: (memberId: string | null) => string;
}

export function useMembers(): MemberDirectory {
  const { t } = useTranslation();
  const { data: members } = useLocalQuery(membersQuery);
  return useMemo(() => {
    const findMember = (memberId: string | null) => members?.find(({ id }) => id === memberId);
    return {
      activeMembers: members?.filter(member => member.active) ?? [],
      getAuthorName(memberId) {
        const member = findMember(memberId);
        return member?.authUid === null ? t('members.former') : (member?.displayName ?? '');
      },
      getAssigneeName(memberId) {
        const member = findMember(memberId);
        if (memberId === null || member?.active === false) return t('members.unassigned');
        return member?.displayName ?? '';
      },
    };
  }, [members, t]);
}
