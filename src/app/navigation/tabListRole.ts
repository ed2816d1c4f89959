import { Platform, type ViewProps } from 'react-native';

/** VoiceOver ignores the roles `tablist` and `tab`, and announces tabs only inside a `tabbar`. */
export const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});
