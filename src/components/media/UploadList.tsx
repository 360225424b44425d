import { useTranslation } from 'react-i18next';
import { uploadsQuery } from '../../db/queries/mediaFiles';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { Flex } from '../ui/Flex';
import { QueryStatus } from '../ui/QueryStatus';
import { SectionHeader } from '../ui/SectionHeader';
import { UploadCard } from './UploadCard';

/** The photos and recordings that have not reached the server. It renders nothing without any. */
export function UploadList() {
  const { t } = useTranslation('media');
  const uploads = useLocalQuery(uploadsQuery);
  if (uploads.isError) return <QueryStatus queries={[uploads]} />;
  if (!uploads.data?.length) return null;
  return (
    <Flex gap="sm">
      <SectionHeader title={t('uploads.title')} />
      {uploads.data.map(upload => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </Flex>
  );
}
