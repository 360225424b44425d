import { lazy, object, string, type AnyObjectSchema } from 'yup';
import {
  buildPersonValues,
  parsePersonValues,
  personFieldSchemas,
  type PersonValues,
} from '../../components/people/personForm';
import type { Person } from '../../db/tables';
import { pickChangedValues } from '../../domain/changedValues';
import type { Region } from '../../domain/phoneNumbers';

type ClassificationValues = Pick<Person, 'categoryIds' | 'homeGroupId' | 'departmentId'>;

export type EditValues = PersonValues & ClassificationValues;

export function buildEditValues(deviceRegion: Region | null, person: Person): EditValues {
  return { ...buildPersonValues(deviceRegion, person), ...pickClassificationValues(person) };
}

/**
 * Validates the edited fields only. The server accepts some numbers and addresses that the form
 * does not, and such a stored value must not block the edit of another field.
 */
export function buildEditSchema(initialValues: EditValues): AnyObjectSchema {
  const entries = Object.entries(personFieldSchemas).map(([name, schema]) => {
    const initialText = initialValues[name as keyof typeof personFieldSchemas];
    return [name, lazy(text => (text === initialText ? string() : schema))] as const;
  });
  return object(Object.fromEntries(entries));
}

/** Returns the row's fields whose input differs from `initialValues`. */
export function pickEditedFields(initialValues: EditValues, values: EditValues): Partial<Person> {
  const fields = { ...parsePersonValues(values), ...pickClassificationValues(values) };
  const editedValues = pickChangedValues(initialValues, values);
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name in editedValues));
}

function pickClassificationValues(values: ClassificationValues): ClassificationValues {
  const { categoryIds, homeGroupId, departmentId } = values;
  return { categoryIds, homeGroupId, departmentId };
}
