import { commitAction, type WriteContext } from '../action';
import type { ClassificationTableName } from '../queries/classifications';
import type { Classification } from '../tables';

export function addClassification(
  context: WriteContext,
  tableName: ClassificationTableName,
  name: string,
): Promise<void> {
  return commitAction(context, action =>
    action.createRow(tableName, { id: action.generateId(), name, archived: false }),
  );
}

export function updateClassification(
  context: WriteContext,
  tableName: ClassificationTableName,
  id: string,
  values: Partial<Omit<Classification, 'id'>>,
): Promise<void> {
  return commitAction(context, action => action.updateRow(tableName, id, values));
}
