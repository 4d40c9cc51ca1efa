import type { Core } from '../store/core';

// UNBUILT
export function startCloud(_core: Core) {}

// UNBUILT
export async function flushUploads(_core: Core) {}
