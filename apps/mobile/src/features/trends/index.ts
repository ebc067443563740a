export const trendsScreens = {};
export function TrendsScreen(): null {
  return null;
}
export function InsightCard(): null {
  return null;
}
