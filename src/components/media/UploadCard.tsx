import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Upload } from '../../db/queries/mediaFiles';
import { useToday } from '../../hooks/useCurrentTime';
import { formatDayAndTime, formatTime } from '../../i18n/dates';
import { translateErrorCode } from '../../i18n/errors';
import { findFailureCode } from '../../services/media/uploadSchedule';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme/tokens';
import { reportSave } from '../feedback';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Flex } from '../ui/Flex';
import { WarningCircleIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { UploadStatus } from './UploadStatus';
import { useMedia } from './useMedia';

export function UploadCard({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['media', 'common']);
  const today = useToday();
  const { uploads } = useMedia();
  const failureReason = useFailureReason(upload);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const kindLabel = t(`uploads.kinds.${upload.kind}`);
  const caption = upload.dependencies.find(({ fields }) => fields.id === upload.id)?.fields.caption;
  const buildLabels = (label: string) => ({
    label,
    'aria-label': `${label}, ${kindLabel}, ${upload.subject}`,
  });
  const shareFile = () => {
    uploads.shareUpload(upload).catch(() => showSnackbar(t('uploads.shareFailed')));
  };

  return (
    <Card>
      <Flex gap="xxs">
        <Text variant="title" numberOfLines={2}>
          {upload.subject}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {kindLabel} · {formatDayAndTime(upload.createdAt, today)}
        </Text>
      </Flex>
      {typeof caption === 'string' && <Text>{caption}</Text>}
      {failureReason === null ? (
        <UploadStatus upload={upload} />
      ) : (
        <IconText icon={WarningCircleIcon} text={failureReason} color="danger" />
      )}
      <Flex row wrap style={styles.actions}>
        <TextButton
          {...buildLabels(t('common:actions.retry'))}
          disabled={upload.uploadState === 'uploading'}
          onPress={() => reportSave(uploads.retryUpload(upload))}
        />
        <TextButton {...buildLabels(t('uploads.share'))} onPress={shareFile} />
        <TextButton
          {...buildLabels(t('common:actions.discard'))}
          color="danger"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Flex>
      {isConfirmingDiscard && (
        <Dialog
          title={t(`uploads.discardTitle.${upload.kind}`)}
          message={t('uploads.discardMessage')}
          confirmLabel={t('common:actions.discard')}
          destructive
          onConfirm={() => reportSave(uploads.discardUpload(upload.id))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

function useFailureReason(upload: Upload): string | null {
  const { t } = useTranslation(['media', 'errors', 'sync']);
  const code = findFailureCode(upload);
  if (upload.draft) return t('errors:saveFailed');
  if (code === null) return null;
  if (upload.uploadState === 'failed' && upload.nextAttemptAt !== null) {
    return t('uploads.retryScheduled', { time: formatTime(upload.nextAttemptAt) });
  }
  if (code === 'missing_file') return t('uploads.missingFile');
  return code === 'no_membership' ? t('sync:accessEnded') : translateErrorCode(code);
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
