import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Banner } from '../../components/ui/Banner';
import type { Member } from '../../db/tables';
import { useWorkspace } from '../../hooks/useWorkspace';
import { updateMember } from '../../services/account/team';
import { RoleOptions } from './RoleOptions';

export function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const form = useForm({
    schema: object(),
    initialValues: { role: member.role },
    onSubmit: values => updateMember(workspace, member.id, values),
    onSaved: onClose,
  });
  const isSelfDemotion = member.id === workspace.memberId && form.values.role !== 'leader';
  return (
    <FormSheet title={t('role.change')} form={form} onClose={onClose}>
      <RoleOptions value={form.values.role} onChange={role => form.setValue('role', role)} />
      {isSelfDemotion && <Banner tone="warning" message={t('role.selfDemotion')} />}
    </FormSheet>
  );
}
