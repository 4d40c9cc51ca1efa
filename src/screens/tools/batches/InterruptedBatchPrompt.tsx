// UNBUILT
export const InterruptedBatchPrompt = () => null;
