import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { getInputFrameClasses } from './Field';

interface PickerButtonProps {
  label: string;
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder: string;
  icon?: IconComponent;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  hasError = false,
  onPress,
}: PickerButtonProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={openPicker}
      className={clsx(getInputFrameClasses(hasError), 'py-2 pr-3 active:opacity-70')}
    >
      <Text color={valueText ? 'foreground' : 'secondary'} className="flex-1">
        {valueText ?? placeholder}
      </Text>
      <Icon icon={icon} size={18} />
    </Pressable>
  );
}
