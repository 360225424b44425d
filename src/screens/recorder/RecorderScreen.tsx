import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { KeepAwake } from '../../components/media/KeepAwake';
import { Banner } from '../../components/ui/Banner';
import { Flex } from '../../components/ui/Flex';
import { MicrophoneSlashIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { personQuery } from '../../db/queries/people';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { formatFullName } from '../../domain/names';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { spacing } from '../../theme/tokens';
import { ColorModeContext } from '../../theme/useTheme';
import { RecorderButtons } from './RecorderButtons';
import { RecorderDisplay } from './RecorderDisplay';
import { useRecorder } from './useRecorder';

export function RecorderScreen() {
  const isFocused = useIsFocused();
  return (
    <ColorModeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Recorder />
    </ColorModeContext>
  );
}

function Recorder() {
  const { t } = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();
  const personId = useRouteParameter('personId');
  const person = useLocalQuery(personQuery, personId);
  const controls = useRecorder(personId);
  const { phase, notice, errorMessage, microphone, playback } = controls;

  // A recording in progress stays on screen even if a pull removes its person.
  if (phase === 'idle') {
    if (person.data === undefined) return <LoadingScreen queries={[person]} />;
    if (person.data === null) return <MissingScreen title={t('recorder.missingPerson')} />;
  }
  return (
    <Screen header={<StackHeader title={t('recorder.title')} />}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {person.data && (
            <Text variant="subheading" align="center" numberOfLines={2}>
              {formatFullName(person.data)}
            </Text>
          )}
          <RecorderDisplay playbackPositionMs={playback.positionMs} />
        </ScrollView>
        <Flex gap="md" style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          {microphone.isRefused && (
            <Banner
              tone="warning"
              icon={MicrophoneSlashIcon}
              message={t('recorder.microphoneRefused')}
              action={{ label: t('common:actions.openSettings'), onPress: microphone.openSettings }}
            />
          )}
          {errorMessage !== null ? (
            <Banner tone="danger" message={errorMessage} />
          ) : (
            notice && <Banner tone="warning" message={t(`recorder.notices.${notice}`)} />
          )}
          {phase === 'stopped' && (
            <TextField
              label={t('recorder.caption')}
              value={controls.caption}
              onChangeText={controls.setCaption}
              maxLength={fieldLimits.VoiceNoteRow.caption.max}
              returnKeyType="done"
            />
          )}
          <RecorderButtons controls={controls} />
        </Flex>
      </KeyboardAvoidingView>
      {(phase === 'recording' || playback.isActive) && <KeepAwake />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  footer: { paddingHorizontal: spacing.gutter },
});
