import { useState } from 'react';
import { atDrawingPace, type Progress } from '../services/pacing';

/** A job's progress, and the listener to give that job. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress>();
  const [onProgress] = useState(() => atDrawingPace<Progress>(setProgress));
  return [progress, onProgress] as const;
}
