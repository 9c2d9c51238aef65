export const uvBand = (index: number) => {
  const value = Math.round(index);
  if (value <= 2) return 'low';
  if (value <= 5) return 'moderate';
  if (value <= 7) return 'high';
  return value <= 10 ? 'veryHigh' : 'extreme';
};
