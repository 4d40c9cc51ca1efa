import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';

// App renders no screen before a locale is active.
export const useLocale = () => useStore(useApp().language.active)!;

export const useFormats = () => useLocale().formats;
