import { useTranslation } from 'react-i18next';
import { ArrowRightIcon, NotePencilIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { pipelinesQuery } from '../../db/queries/pipelines';
import type { TimelineEntry } from '../../db/queries/timeline';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { formatDayAndTime } from '../../i18n/dates';

export function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation('person');
  const today = useToday();
  const { getAuthorName } = useMembers();
  const { data: pipelines } = useLocalQuery(pipelinesQuery);
  if (entry.table !== 'notes' && entry.table !== 'stepChanges') return null;

  const byline = `${getAuthorName(entry.row.byMemberId)} · ${formatDayAndTime(entry.time, today)}`;
  if (entry.table === 'notes') {
    return (
      <Row icon={NotePencilIcon} title={t('note')} subtitle={byline}>
        <Text>{entry.row.text}</Text>
      </Row>
    );
  }
  const step = pipelines?.flatMap(({ steps }) => steps).find(({ id }) => id === entry.row.toStepId);
  const title = t(entry.row.fromStepId ? 'moved' : 'started', { step: step?.name });
  return <Row icon={ArrowRightIcon} title={title} subtitle={byline} />;
}
