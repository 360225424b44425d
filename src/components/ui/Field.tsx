import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Flex } from './Flex';
import { Icon } from './Icon';
import { WarningCircleIcon } from './icons';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}, ${error}`);
  return (
    <Flex gap="xs">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Flex row gap="xs" align="flex-start">
          <Icon source={WarningCircleIcon} size="sm" color="danger" />
          <Text variant="label" color="danger" role="alert">
            {error}
          </Text>
        </Flex>
      ) : (
        Boolean(hint) && (
          <Text variant="metadata" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </Flex>
  );
}

/** The box of a text field or a select field. */
export const useFieldBoxStyles = createStyleHook(colors => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
