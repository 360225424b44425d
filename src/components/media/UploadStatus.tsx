import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Upload } from '../../db/queries/mediaFiles';
import { findFailureCode } from '../../services/media/uploadSchedule';
import { spacing } from '../../theme/tokens';
import { reportSave } from '../feedback';
import { ArrowClockwiseIcon, CloudArrowUpIcon, DeviceMobileIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';
import { TextButton } from '../ui/TextButton';
import { useMedia } from './useMedia';

/** The state of a file that is not yet uploaded. After a failure, it is the button that retries. */
export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation('media');
  const { uploads } = useMedia();
  if (findFailureCode(upload) !== null) {
    return (
      <TextButton
        icon={ArrowClockwiseIcon}
        label={t('state.failed')}
        color="danger"
        onPress={() => reportSave(uploads.retryUpload(upload))}
        style={styles.retryButton}
      />
    );
  }
  return upload.uploadState === 'uploading' ? (
    <IconText icon={CloudArrowUpIcon} text={t('state.uploading')} />
  ) : (
    <IconText icon={DeviceMobileIcon} text={t('state.local')} />
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0, gap: spacing.xs },
});
