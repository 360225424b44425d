import { QueryStatus, type QueryState } from './QueryStatus';
import { Sheet, type SheetProps } from './Sheet';

type QueryErrorSheetProps = Pick<SheetProps, 'title' | 'onClose'> & { query: QueryState };

/** Stands in for a sheet whose query has no data. It opens only if the query fails. */
export function QueryErrorSheet({ query, ...sheetProps }: QueryErrorSheetProps) {
  if (!query.isError) return null;
  return (
    <Sheet {...sheetProps}>
      <QueryStatus queries={[query]} />
    </Sheet>
  );
}
