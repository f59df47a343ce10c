const LOW_CONFIDENCE_THRESHOLD = 0.4;

export function isLowConfidence(confidence: number): boolean {
  return confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** A low confidence never reads "40%", and no match reads "100%". */
export function formatConfidence(confidence: number): string {
  const maxPercent = isLowConfidence(confidence) ? LOW_CONFIDENCE_THRESHOLD * 100 - 1 : 99;
  return `${Math.min(maxPercent, Math.round(confidence * 100))}%`;
}
