import { Screen } from '../../components/layout/Screen';
import { UnsentChangeList } from '../../components/sync/UnsentChangeList';
import { Snackbar } from '../../components/ui/Snackbar';
import { WorkspaceProvider } from '../../navigation/WorkspaceProvider';
import { NoMembershipNotice } from './NoMembershipNotice';

/** All that a deactivated member can open: why, and what they wrote that was never sent. */
export function NoMembershipScreen() {
  return (
    <WorkspaceProvider>
      <Screen>
        <UnsentChangeList header={<NoMembershipNotice />} />
      </Screen>
      <Snackbar />
    </WorkspaceProvider>
  );
}
