import { router, type Href } from 'expo-router';
import { Icon } from './Icon';
import { CaretRightIcon } from './icons';
import { Row, type RowProps } from './Row';

/** A row that opens another screen. */
export function LinkRow({ href, ...rowProps }: RowProps & { href: Href }) {
  return (
    <Row
      {...rowProps}
      trailing={<Icon source={CaretRightIcon} size="sm" color="textSecondary" />}
      onPress={() => router.navigate(href)}
    />
  );
}
