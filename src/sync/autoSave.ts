import type { Core } from '../store/core';

// UNBUILT
export function startAutoSave(
  _core: Core,
  _backgroundTask: () => Promise<void>,
) {}

// UNBUILT
export async function saveIfChanged(_core: Core) {}
