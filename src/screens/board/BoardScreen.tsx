import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ArchiveIcon, KanbanIcon, PencilSimpleIcon } from '../../components/ui/icons';
import { pipelineSummariesQuery } from '../../db/queries/board';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { spacing } from '../../theme/tokens';
import { Board } from './Board';

export function BoardScreen() {
  const { t } = useTranslation('pipelines');
  const { isManager } = useMembership();
  const pipelineId = useRouteParameter('pipelineId');
  const pipelines = useLocalQuery(pipelineSummariesQuery, useToday());
  if (!pipelines.isSuccess) return <LoadingScreen queries={[pipelines]} />;
  const pipeline = pipelines.data.find(({ id }) => id === pipelineId);
  if (!pipeline) return <MissingScreen title={t('missingTitle')} />;

  const editAction = {
    icon: PencilSimpleIcon,
    label: t('editPipeline'),
    onPress: () => router.navigate(hrefs.pipelineEdit(pipelineId)),
  };
  return (
    <Screen
      header={
        <StackHeader title={pipeline.name}>
          {isManager && <IconButton {...editAction} />}
        </StackHeader>
      }
    >
      {pipeline.archived && (
        <View style={styles.banner}>
          <Banner icon={ArchiveIcon} message={t('board.archived')} />
        </View>
      )}
      {pipeline.steps.length > 0 ? (
        <Board pipeline={pipeline} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={KanbanIcon}
            title={t('board.noStepsTitle')}
            message={t('board.noStepsMessage')}
          >
            {isManager && <Button {...editAction} />}
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
