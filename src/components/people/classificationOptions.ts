import { t } from 'i18next';
import type { ClassificationTableName } from '../../db/queries/classifications';
import type { Classification } from '../../db/tables';
import type { IconSource } from '../ui/Icon';
import { BriefcaseIcon, HouseIcon, TagIcon } from '../ui/icons';
import type { Option } from '../ui/option';

export const CLASSIFICATION_ICONS: Record<ClassificationTableName, IconSource> = {
  categories: TagIcon,
  homeGroups: HouseIcon,
  departments: BriefcaseIcon,
};

/** Returns the option for a named row. Its label says so if the row is archived. */
export function buildNamedOption({ id, name, archived }: Classification): Option<string> {
  return { value: id, label: archived ? t('archivedName', { ns: 'classifications', name }) : name };
}
