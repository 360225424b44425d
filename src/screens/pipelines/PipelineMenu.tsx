import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import {
  ArchiveIcon,
  ArrowCounterClockwiseIcon,
  ArrowDownIcon,
  ArrowUpIcon,
  PencilSimpleIcon,
} from '../../components/ui/icons';
import { MenuSheet } from '../../components/ui/MenuSheet';
import type { PipelineSummary } from '../../db/queries/board';
import { reorderPipeline, setPipelineArchived } from '../../db/repositories/pipelines';
import { useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { showSnackbar } from '../../stores/snackbarStore';

export interface PipelineMenuProps {
  pipeline: PipelineSummary;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onClose: () => void;
}

export function PipelineMenu({ pipeline, canMoveUp, canMoveDown, onClose }: PipelineMenuProps) {
  const { t } = useTranslation(['pipelines', 'common']);
  const workspace = useWorkspace();
  const { id, name, archived } = pipeline;
  const restorePipeline = () => reportSave(setPipelineArchived(workspace, id, false));
  const archivePipeline = () =>
    reportSave(setPipelineArchived(workspace, id, true), () =>
      showSnackbar(t('list.wasArchived', { name }), {
        label: t('common:actions.undo'),
        onPress: restorePipeline,
      }),
    );
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: PencilSimpleIcon,
          label: t('editPipeline'),
          onPress: () => router.navigate(hrefs.pipelineEdit(id)),
        },
        canMoveUp && {
          icon: ArrowUpIcon,
          label: t('list.moveUp'),
          onPress: () => reportSave(reorderPipeline(workspace, id, -1)),
        },
        canMoveDown && {
          icon: ArrowDownIcon,
          label: t('list.moveDown'),
          onPress: () => reportSave(reorderPipeline(workspace, id, 1)),
        },
        archived && {
          icon: ArrowCounterClockwiseIcon,
          label: t('common:actions.restore'),
          onPress: restorePipeline,
        },
        !archived && {
          icon: ArchiveIcon,
          label: t('common:actions.archive'),
          description: t('archiveEffect'),
          onPress: archivePipeline,
        },
      ]}
    />
  );
}
