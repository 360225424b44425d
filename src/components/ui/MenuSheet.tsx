import { View } from 'react-native';
import type { IconSource } from './Icon';
import type { LabelledAction } from './option';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends LabelledAction {
  icon: IconSource;
  description?: string;
  destructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** An item's `onPress` is called after `onClose`, so that it can open another sheet. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter(item => item !== false)
          .map(item => (
            <Row
              key={item.label}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              color={item.destructive ? 'danger' : 'text'}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
