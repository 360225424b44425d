import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useAppLock } from '../../hooks/useAppLock';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { LockIcon } from '../ui/icons';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function LockCover() {
  const styles = useStyles();
  const { status } = useAppLock();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={96} />
      {status === 'locked' && <UnlockControls />}
    </View>
  );
}

function UnlockControls() {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const { appLock } = useAppLock();

  // The keyboard and Android's Back button would otherwise act on the hidden screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Text variant="subheading" role="heading" align="center">
        {t('locked')}
      </Text>
      <Button
        label={t('unlock')}
        icon={LockIcon}
        onPress={() => void appLock.unlock()}
        style={styles.button}
      />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
  button: { alignSelf: 'stretch', marginTop: spacing.lg },
}));
