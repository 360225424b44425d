import { useTranslation } from 'react-i18next';
import type { Interaction } from '../../db/tables';
import { ChipGroup } from '../ui/ChipGroup';
import type { ChoiceProps } from '../ui/option';

const CALL_OUTCOMES = ['reached', 'noAnswer', 'leftMessage'] as const;

export function CallOutcomeChips(
  props: Pick<ChoiceProps<Interaction['callOutcome']>, 'value' | 'onChange'>,
) {
  const { t } = useTranslation('followUp');
  return (
    <ChipGroup
      {...props}
      label={t('outcome')}
      options={CALL_OUTCOMES.map(value => ({ value, label: t(`outcomes.${value}`) }))}
    />
  );
}
