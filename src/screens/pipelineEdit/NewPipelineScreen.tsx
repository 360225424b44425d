import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { createPipeline, type PipelineDraft } from '../../db/repositories/pipelines';
import { sanitizeText } from '../../domain/text';
import { useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { useOptionalRouteParameter } from '../../navigation/useRouteParameter';
import { buildNewcomersDraft } from './drafts';
import { PipelineFields, pipelineSchema } from './PipelineFields';

const BLANK_DRAFT: PipelineDraft = { name: '', archived: false, steps: [] };

export function NewPipelineScreen() {
  const { t } = useTranslation('pipelines');
  const workspace = useWorkspace();
  const usesTemplate = useOptionalRouteParameter('template') === 'newcomers';
  const [initialValues] = useState(() =>
    usesTemplate ? buildNewcomersDraft(workspace.adapters.device.generateId) : BLANK_DRAFT,
  );
  const form = useForm({
    schema: pipelineSchema,
    initialValues,
    onSubmit: draft => createPipeline(workspace, { ...draft, name: sanitizeText(draft.name) }),
    onSaved: pipelineId => router.replace(hrefs.board(pipelineId)),
  });
  return (
    <ManagerOnly>
      <FormScreen title={t('newPipeline')} form={form}>
        <PipelineFields form={form} savedSteps={[]} />
      </FormScreen>
    </ManagerOnly>
  );
}
