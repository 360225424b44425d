import { Icon } from './Icon';
import { CheckCircleIcon, CircleIcon } from './icons';

/** Shows the state of a checkbox. The control that contains it carries the role and the state. */
export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon source={CheckCircleIcon} size="lg" color="accent" weight="fill" />
  ) : (
    <Icon source={CircleIcon} size="lg" color="border" />
  );
}
