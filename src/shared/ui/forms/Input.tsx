import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { useTheme } from '../theme/ThemeProvider';
import { getInputFrameClasses } from './Field';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  hasError?: boolean;
  /** A multiline input then starts one line high. */
  isCompact?: boolean;
}

export function Input({
  icon,
  trailing,
  hasError = false,
  isCompact = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const multilineClasses = isCompact
    ? 'max-h-32 min-h-12 text-body'
    : 'max-h-48 min-h-24 text-body';
  return (
    <View className={getInputFrameClasses(hasError, isFocused)}>
      {icon && <Icon icon={icon} size={18} />}
      <TextInput
        placeholderTextColor={colors.secondary}
        cursorColor={colors.physical}
        keyboardAppearance={colorScheme}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // A line height would misalign single-line text on iOS.
        className={clsx(
          'min-w-0 flex-1 py-3 pl-0 pr-3.5 font-inter text-foreground',
          inputProps.multiline ? multilineClasses : 'min-h-12 text-[15px]',
        )}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
