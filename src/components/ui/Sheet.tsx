import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Flex } from './Flex';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and adds no scrolling or gutter, for content that is a list of its own. */
  fullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, fullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Overlay
      label={title}
      position="bottom"
      onClose={onClose}
      style={{ ...styles.sheet, paddingBottom, flexGrow: fullHeight ? 1 : 0 }}
    >
      <View style={styles.handle} />
      <Flex row style={styles.header}>
        <Flex grow>
          <Text variant="section" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </Flex>
        <IconButton icon={XIcon} label={t('actions.close')} onPress={onClose} />
      </Flex>
      {fullHeight ? <Flex grow>{children}</Flex> : <SheetScrollView>{children}</SheetScrollView>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
