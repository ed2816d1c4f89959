import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { AppearanceSettings, type Appearance } from '../../../shared/infrastructure';
import {
  createOptions,
  IconTile,
  ListRow,
  SingleOptionSheet,
  useErrorToast,
} from '../../../shared/ui';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceRow(): ReactElement {
  const settings = useService(AppearanceSettings);
  const showErrorToast = useErrorToast();
  const { appearance } = useStore(settings.store);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={SunMoon} tone="accent" />}
        title="Appearance"
        subtitle={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SingleOptionSheet
          title="Appearance"
          options={createOptions(APPEARANCE_LABELS)}
          selectedValue={appearance}
          onSelect={value => void settings.saveAppearance(value).catch(showErrorToast)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
