import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { radii, spacing } from '../../theme/tokens';
import { DownloadProgress } from '../sync/DownloadProgress';
import { SyncBadge } from '../sync/SyncBadge';
import { Avatar } from '../ui/Avatar';
import { Flex } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { UserPlusIcon } from '../ui/icons';
import { PressableSurface } from '../ui/PressableSurface';
import { RaisedControl } from '../ui/RaisedControl';
import { Screen } from './Screen';
import { FloatingControlHeight } from './useContentPadding';

interface TabScreenProps {
  /** Replaces the capture button with a bar below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const CAPTURE_BUTTON_SIZE = 64;

/** The frame of a tab: the member's avatar, the sync badge and the capture button. */
export function TabScreen({ footer, children }: TabScreenProps) {
  const { t } = useTranslation();
  const { displayName } = useMembership();
  return (
    <Screen
      header={
        <Flex gap="sm" style={styles.header}>
          <Flex row gap="md" justify="space-between">
            <PressableSurface
              aria-label={t('navigation.settings')}
              onPress={() => router.navigate(hrefs.settings)}
              style={styles.avatar}
            >
              <Avatar name={displayName} />
            </PressableSurface>
            <SyncBadge />
          </Flex>
          <DownloadProgress />
        </Flex>
      }
    >
      <FloatingControlHeight value={footer ? 0 : CAPTURE_BUTTON_SIZE + spacing.lg}>
        {children}
      </FloatingControlHeight>
      {footer || (
        <RaisedControl
          label={t('navigation.capture')}
          variant="primary"
          radius={radii.lg}
          onPress={() => router.navigate(hrefs.capture)}
          style={styles.captureButton}
          faceStyle={styles.captureFace}
        >
          <Icon source={UserPlusIcon} size="lg" color="textInverse" />
        </RaisedControl>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  avatar: { borderRadius: radii.full },
  captureButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  captureFace: { width: CAPTURE_BUTTON_SIZE, height: CAPTURE_BUTTON_SIZE },
});
