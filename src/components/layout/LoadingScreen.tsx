import { QueryStatus, type QueryState } from '../ui/QueryStatus';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

/** Stands in for a pushed screen while its queries load, or after one has failed. */
export function LoadingScreen({ queries }: { queries: QueryState[] }) {
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <QueryStatus queries={queries} />
      </ScrollContent>
    </Screen>
  );
}
