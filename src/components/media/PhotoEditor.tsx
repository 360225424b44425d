import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { removePhoto } from '../../db/repositories/photos';
import type { Person } from '../../db/tables';
import { usePermission } from '../../hooks/usePermission';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { playSaveHaptic, reportSave } from '../feedback';
import { PersonAvatar } from '../people/PersonAvatar';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { Flex } from '../ui/Flex';
import { CameraIcon, ImageIcon, TrashIcon } from '../ui/icons';
import { TextButton } from '../ui/TextButton';
import { CameraSheet } from './CameraSheet';
import { UploadStatus } from './UploadStatus';
import { useMedia, usePhotoUpload } from './useMedia';

const PHOTO_SIZE = 96;

interface PhotoEditorProps {
  person: Pick<Person, 'id' | 'firstName' | 'lastName' | 'photoKey'>;
}

/** Sets or removes a person's photo. Each change is saved at once, apart from any form around it. */
export function PhotoEditor({ person }: PhotoEditorProps) {
  const { t } = useTranslation(['media', 'common']);
  const workspace = useWorkspace();
  const { photos } = useMedia();
  const cameraPermission = usePermission('camera');
  const upload = usePhotoUpload(person.id);
  const [openOverlay, setOpenOverlay] = useState<'camera' | 'library' | 'removal' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  const isPicking = openOverlay === 'library';

  const openCamera = () => {
    Keyboard.dismiss();
    cameraPermission.requestPermission().then(
      isGranted => isGranted && setOpenOverlay('camera'),
      () => showSnackbar(t('camera.unavailable')),
    );
  };
  const openLibrary = () => {
    setOpenOverlay('library');
    photos
      .pickPhoto(person.id)
      .then(isSaved => isSaved && playSaveHaptic())
      .catch(() => showSnackbar(t('photo.saveFailed')))
      .finally(closeOverlay);
  };

  return (
    <Flex gap="sm">
      <Flex row gap="sm">
        <PersonAvatar person={person} size={PHOTO_SIZE} />
        <Flex grow align="flex-start">
          <TextButton
            icon={CameraIcon}
            label={t('photo.take')}
            disabled={isPicking || cameraPermission.status === 'blocked'}
            onPress={openCamera}
          />
          <TextButton
            icon={ImageIcon}
            label={t('photo.choose')}
            disabled={isPicking}
            onPress={openLibrary}
          />
          {(upload !== undefined || person.photoKey !== null) && (
            <TextButton
              icon={TrashIcon}
              label={t('photo.remove')}
              color="danger"
              disabled={isPicking}
              onPress={() => setOpenOverlay('removal')}
            />
          )}
        </Flex>
      </Flex>
      {upload && <UploadStatus upload={upload} />}
      {cameraPermission.isRefused && (
        <Banner
          message={t('camera.refused')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: cameraPermission.openSettings,
          }}
        />
      )}
      {openOverlay === 'camera' && <CameraSheet personId={person.id} onClose={closeOverlay} />}
      {openOverlay === 'removal' && (
        <Dialog
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          confirmLabel={t('photo.removeConfirm')}
          destructive
          onConfirm={() => reportSave(removePhoto(workspace, person.id))}
          onClose={closeOverlay}
        />
      )}
    </Flex>
  );
}
