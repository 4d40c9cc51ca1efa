import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import type { Settings } from '../repositories/settings';
import type { BookState } from '../store/bookStore';

export const useCore = () => useApp().core;

export const useBook = <Part>(select: (book: BookState) => Part) =>
  useStore(useCore().book, select);

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useStore(useCore().settings, settings => settings[name]);

export const useOnline = () => useStore(useCore().online);
