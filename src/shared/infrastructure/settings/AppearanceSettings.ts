import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../application/ports';

const APPEARANCE_KEY = 'appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

export class AppearanceSettings {
  readonly store = createStore<{ appearance: Appearance }>(() => ({ appearance: 'system' }));

  constructor(private readonly storage: KeyValueStorage) {}

  /** Never rejects: an unreadable preference must not prevent the startup. */
  async loadAppearance(): Promise<void> {
    const storedValue = await this.storage.getItem(APPEARANCE_KEY).catch(() => null);
    this.store.setState({ appearance: appearanceSchema.parse(storedValue) });
  }

  saveAppearance(appearance: Appearance): Promise<void> {
    this.store.setState({ appearance });
    return this.storage.setItems({ [APPEARANCE_KEY]: appearance });
  }
}
