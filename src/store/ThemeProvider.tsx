import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { readJson, writeJson } from '../services/jsonStorage';
import type { AppearanceMode } from '../services/types';
import { themes, type Theme } from '../theme/colors';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const APPEARANCE_KEY = 'v1/appearance';

type ThemeValue = Theme & {
  appearance: AppearanceMode;
  saveAppearance: (mode: AppearanceMode) => Promise<void>;
};

const [ThemeContext, useTheme] = createRequiredContext<ThemeValue>('Theme');
export { useTheme };

/** Appearance belongs to the phone, not to the account, so it does not sync. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { storage, system } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<AppearanceMode | null>(null);

  useEffect(() => {
    // The recovery screen reports unreadable storage, and needs a theme itself.
    readJson<AppearanceMode>(storage, APPEARANCE_KEY, 'system').then(setAppearance, () =>
      setAppearance('system')
    );
  }, [storage]);

  useEffect(() => {
    if (appearance) system.setAppearance(appearance);
  }, [appearance, system]);

  const value = useMemo(() => {
    if (appearance === null) return null;
    async function saveAppearance(mode: AppearanceMode) {
      await writeJson(storage, APPEARANCE_KEY, mode);
      setAppearance(mode);
    }
    return {
      ...themes[appearance === 'system' ? systemScheme : appearance],
      appearance,
      saveAppearance
    };
  }, [appearance, systemScheme, storage]);

  return value && <ThemeContext value={value}>{children}</ThemeContext>;
}
