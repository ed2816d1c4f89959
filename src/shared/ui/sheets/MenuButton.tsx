import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Action } from '../primitives/Button';
import { IconTile } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { ListRow } from '../primitives/ListRow';
import type { Tone } from '../theme/tones';
import { Sheet } from './Sheet';

/** iOS ignores a modal that an item presents while the menu is still being dismissed. */
const DISMISSAL_DURATION_MS = 350;

export interface MenuItem extends Required<Action> {
  tone: Tone;
  description?: string;
}

export function MenuButton({ title, items }: { title: string; items: MenuItem[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    setTimeout(item.onPress, DISMISSAL_DURATION_MS);
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {items.map(item => (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.description}
                leading={<IconTile icon={item.icon} tone={item.tone} />}
                trailing={null}
                onPress={() => selectItem(item)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
