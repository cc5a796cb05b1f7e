import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@salpim/domain/language';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  hasSeenWelcome: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system', hasSeenWelcome: false }), {
    name: 'salpim.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
