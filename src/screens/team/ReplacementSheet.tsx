import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import type { Option } from '../../components/ui/option';
import { SelectField } from '../../components/ui/SelectField';
import { Text } from '../../components/ui/Text';
import { memberLoadsQuery, type MemberLoad } from '../../db/queries/members';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { updateMember } from '../../services/account/team';
import { showSnackbar } from '../../stores/snackbarStore';

interface ReplacementSheetProps {
  member: MemberLoad;
  /** `reassign` is for a member who was deactivated without a replacement. */
  mode: 'deactivate' | 'reassign';
  onClose: () => void;
}

/** A member's id, null for nobody, or undefined until a choice is made. */
type ReplacementId = string | null | undefined;

/** Asks who takes over the people and open tasks of a member who is, or becomes, inactive. */
export function ReplacementSheet({ member, mode, onClose }: ReplacementSheetProps) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const { data: members = [] } = useLocalQuery(memberLoadsQuery);
  const name = member.displayName;

  const form = useForm<{ replacementMemberId: ReplacementId }, void>({
    schema: object({ replacementMemberId: string().nullable().defined(t('replacement.required')) }),
    initialValues: { replacementMemberId: member.personCount > 0 ? undefined : null },
    onSubmit: values =>
      updateMember(
        workspace,
        member.id,
        mode === 'deactivate' ? { ...values, active: false } : values,
      ),
    onSaved() {
      onClose();
      showSnackbar(t(`${mode}.done`, { name }));
    },
  });

  const options: Option<ReplacementId>[] = members
    .filter(({ id, active }) => active && id !== member.id)
    .map(({ id, displayName, personCount }) => ({
      value: id,
      label: displayName,
      description: t('personCount', { count: personCount }),
    }));
  const unassignedOption = {
    value: null,
    label: t('replacement.nobody'),
    description: t('replacement.nobodyDescription'),
  };

  return (
    <FormSheet
      title={t(`${mode}.title`, { name })}
      form={form}
      submitLabel={t(`${mode}.submit`)}
      destructive={mode === 'deactivate'}
      onClose={onClose}
    >
      {mode === 'deactivate' && <Text>{t('deactivate.message')}</Text>}
      <SelectField
        label={t('replacement.label')}
        hint={
          form.values.replacementMemberId === null
            ? undefined
            : t('replacement.hint', { count: member.personCount })
        }
        error={form.getError('replacementMemberId')}
        options={mode === 'deactivate' ? [...options, unassignedOption] : options}
        value={form.values.replacementMemberId}
        onChange={id => form.setValue('replacementMemberId', id)}
      />
    </FormSheet>
  );
}
