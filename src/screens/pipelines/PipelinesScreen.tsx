import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { Chip } from '../../components/ui/Chip';
import { PlusIcon } from '../../components/ui/icons';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { pipelineSummariesQuery, type PipelineSummary } from '../../db/queries/board';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { NoPipelines } from './NoPipelines';
import { PipelineCard } from './PipelineCard';

export function PipelinesScreen() {
  const { t } = useTranslation(['pipelines', 'common']);
  const { isManager } = useMembership();
  const pipelines = useLocalQuery(pipelineSummariesQuery, useToday());
  return (
    <TabScreen>
      <ScrollContent>
        <Heading title={t('common:navigation.pipelines')}>
          {isManager && (
            <Chip
              selected
              icon={PlusIcon}
              label={t('new')}
              aria-label={t('newPipeline')}
              onPress={() => router.navigate(hrefs.newPipeline)}
            />
          )}
        </Heading>
        {pipelines.isSuccess ? (
          <PipelineList pipelines={pipelines.data} />
        ) : (
          <QueryStatus queries={[pipelines]} />
        )}
      </ScrollContent>
    </TabScreen>
  );
}

function PipelineList({ pipelines }: { pipelines: PipelineSummary[] }) {
  const { t } = useTranslation('pipelines');
  if (pipelines.length === 0) return <NoPipelines />;

  const activePipelines = pipelines.filter(pipeline => !pipeline.archived);
  const archivedPipelines = pipelines.filter(pipeline => pipeline.archived);
  return (
    <>
      {activePipelines.map((pipeline, index) => (
        <PipelineCard
          key={pipeline.id}
          pipeline={pipeline}
          canMoveUp={index > 0}
          canMoveDown={index < activePipelines.length - 1}
        />
      ))}
      {archivedPipelines.length > 0 && <SectionHeader title={t('list.archived')} />}
      {archivedPipelines.map(pipeline => (
        <PipelineCard key={pipeline.id} pipeline={pipeline} canMoveUp={false} canMoveDown={false} />
      ))}
    </>
  );
}
