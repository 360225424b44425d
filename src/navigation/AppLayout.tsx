import { Stack } from 'expo-router';
import { OutcomePrompt } from '../components/followUp/OutcomePrompt';
import { Snackbar } from '../components/ui/Snackbar';
import { useReminderTaps } from './useReminderTaps';
import { useStackOptions } from './useStackOptions';
import { WorkspaceProvider } from './WorkspaceProvider';

export function AppLayout() {
  useReminderTaps();
  return (
    <WorkspaceProvider>
      <Stack screenOptions={useStackOptions()} />
      <OutcomePrompt />
      <Snackbar />
    </WorkspaceProvider>
  );
}
