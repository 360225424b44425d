import { t } from 'i18next';
import { object, string } from 'yup';
import type { Clock } from '../../../adapters/clock';
import { useForm } from '../../../components/form/useForm';
import { buildIntegerSchema, buildTextSchema } from '../../../components/form/validation';
import { logInteraction } from '../../../db/repositories/interactions';
import type { Interaction } from '../../../db/tables';
import { fieldLimits } from '../../../domain/fieldLimits.generated';
import { sanitizeOptionalText } from '../../../domain/text';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showSnackbar } from '../../../stores/snackbarStore';

interface InteractionValues extends Pick<Interaction, 'type' | 'occurredAt' | 'callOutcome'> {
  durationMin: string;
  summary: string;
}

const DURATION_LIMIT = fieldLimits.InteractionRow.durationMin;

function buildSchema(clock: Clock) {
  return object({
    occurredAt: string()
      .required()
      .test({
        name: 'past',
        message: () => t('interaction.inFuture', { ns: 'person' }),
        test: time => time <= clock.now().toISOString(),
      }),
    durationMin: buildIntegerSchema(DURATION_LIMIT, () =>
      t('interaction.invalidDuration', { ns: 'person', max: DURATION_LIMIT.max }),
    ),
    summary: buildTextSchema(fieldLimits.InteractionRow.summary),
  });
}

export function useInteractionForm(personId: string, onClose: () => void) {
  const workspace = useWorkspace();
  const { clock } = workspace.adapters;
  return useForm<InteractionValues, string>({
    schema: buildSchema(clock),
    initialValues: {
      type: 'visit',
      occurredAt: clock.now().toISOString(),
      callOutcome: null,
      durationMin: '',
      summary: '',
    },
    onSubmit: ({ type, occurredAt, callOutcome, durationMin, summary }) =>
      logInteraction(workspace, {
        personId,
        type,
        occurredAt,
        callOutcome: type === 'call' ? callOutcome : null,
        durationMin: durationMin.trim() === '' ? null : Number(durationMin),
        summary: sanitizeOptionalText(summary),
      }),
    onSaved() {
      onClose();
      showSnackbar(t('entrySaved', { ns: 'person' }));
    },
  });
}
