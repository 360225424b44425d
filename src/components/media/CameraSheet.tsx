import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraHandle, CameraProps } from '../../adapters/camera';
import { useAdapters } from '../../hooks/useAppContext';
import { translateError } from '../../i18n/errors';
import { radii } from '../../theme/tokens';
import { ColorModeContext } from '../../theme/useTheme';
import { playSaveHaptic } from '../feedback';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Flex } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { CameraIcon, CameraRotateIcon } from '../ui/icons';
import { Sheet } from '../ui/Sheet';
import { useMedia } from './useMedia';

/** Takes a person's photo and saves it. The camera permission must be granted. */
export function CameraSheet({ personId, onClose }: { personId: string; onClose: () => void }) {
  const { t } = useTranslation('media');
  const { Camera } = useAdapters();
  const { photos } = useMedia();
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraProps['facing']>('back');
  const [isReady, setIsReady] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const takePhoto = async () => {
    if (!camera.current) return;
    setIsSaving(true);
    try {
      await photos.savePhoto(personId, await camera.current.takePicture());
      playSaveHaptic();
      onClose();
    } catch (error) {
      setErrorMessage(translateError(error));
      setIsSaving(false);
    }
  };

  return (
    <ColorModeContext value="dark">
      <Sheet
        title={t('camera.title')}
        onClose={onClose}
        footer={
          <>
            {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
            <Flex row gap="md">
              <Button
                grow
                label={t('camera.shutter')}
                icon={CameraIcon}
                disabled={!isReady}
                busy={isSaving}
                onPress={() => void takePhoto()}
              />
              <IconButton
                icon={CameraRotateIcon}
                label={t('camera.switch')}
                tone="neutral"
                disabled={isSaving}
                onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
              />
            </Flex>
          </>
        }
      >
        <View style={styles.viewfinder}>
          <Camera
            ref={camera}
            facing={facing}
            onReady={() => setIsReady(true)}
            onError={() => setErrorMessage(t('camera.unavailable'))}
          />
        </View>
      </Sheet>
    </ColorModeContext>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.md },
});
