import { computeMean } from '../descriptive-statistics';
import { computeEffectiveSampleSize } from './effective-sample-size';
import { type DaySeries, pairSeries } from './day-series';
import { estimateAutocorrelation, removeTrend, whitenSeries } from './prewhitening';
import { computeDotProduct, standardizeValues } from './vectors';

/** `residuals` are the series without its trend, and `autocorrelation` is theirs. `skewness` is the series' own. */
export type SeriesModel = { residuals: DaySeries; autocorrelation: number; skewness: number };

export type AssociationTest = { sign: number; pValue: number };

const WINSORIZING_LIMIT = 2.5;
const RESIDUAL_LAG_COUNT = 5;
const FITTED_PARAMETER_COUNT = 4;
const MAXIMUM_R_SQUARED = 1 - 1e-12;

function computeSkewness(values: number[]): number {
  return computeMean(standardizeValues(values).map((value) => value * value * value));
}

export function fitSeriesModel(series: DaySeries): SeriesModel {
  const residuals = removeTrend(series);
  return { residuals, autocorrelation: estimateAutocorrelation(residuals), skewness: computeSkewness(series.values) };
}

/** Returns standardized innovations, limited to `WINSORIZING_LIMIT` so that one extreme day cannot decide a test. */
function computeScores(residuals: DaySeries, autocorrelation: number): number[] {
  const innovations = standardizeValues(whitenSeries(residuals, autocorrelation).innovations);
  return standardizeValues(
    innovations.map((value) => Math.max(-WINSORIZING_LIMIT, Math.min(WINSORIZING_LIMIT, value))),
  );
}

/** Returns Bartlett's factor, at least 1, for the autocorrelation that the AR(1) model left in both series. */
function computeVarianceInflation(firstScores: number[], secondScores: number[]): number {
  let productSum = 0;
  for (let lag = 1; lag <= RESIDUAL_LAG_COUNT; lag += 1) {
    productSum +=
      computeDotProduct(firstScores.slice(lag), firstScores) * computeDotProduct(secondScores.slice(lag), secondScores);
  }
  return Math.max(1, 1 + (2 * productSum) / firstScores.length ** 2);
}

/** Returns the normal deviate with the tail area of `z` in a gamma distribution of `skewness` (Wilson-Hilferty). */
function correctForSkewness(z: number, skewness: number): number {
  if (skewness < 1e-6) return z;
  return Math.min(z, (6 / skewness) * (Math.cbrt(1 + (skewness * z) / 2) - 1) + skewness / 6);
}

/** Returns P(|Z| > `z`) for `z` >= 0, by Börjesson and Sundberg's approximation. Its relative error is below 0.3%. */
export function computeNormalPValue(z: number): number {
  const density = Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
  return Math.min(1, (2 * density) / (0.661 * z + 0.339 * Math.sqrt(z * z + 5.51)));
}

/** Tests whether two series move together from day to day, beyond their trends and their own persistence. */
export function testAssociation(first: SeriesModel, second: SeriesModel): AssociationTest {
  const { dayNumbers, firstValues, secondValues } = pairSeries(first.residuals, second.residuals);
  const firstScores = computeScores({ dayNumbers, values: firstValues }, first.autocorrelation);
  const secondScores = computeScores({ dayNumbers, values: secondValues }, second.autocorrelation);
  const r = computeDotProduct(firstScores, secondScores) / dayNumbers.length;
  // r is NaN if a series equals its trend exactly, which leaves no day-to-day change to test.
  if (Number.isNaN(r)) return { sign: 0, pValue: 1 };

  const sampleSize = dayNumbers.length / computeVarianceInflation(firstScores, secondScores);
  const degreesOfFreedom = Math.max(0, sampleSize - FITTED_PARAMETER_COUNT);
  const z = Math.sqrt(-degreesOfFreedom * Math.log(1 - Math.min(r * r, MAXIMUM_R_SQUARED)));
  // Two series of rare episodes coincide by chance far more often than normal theory predicts: r is skewed.
  const independentDayCount = computeEffectiveSampleSize(sampleSize, first.autocorrelation * second.autocorrelation);
  const skewness = (Math.sign(r) * first.skewness * second.skewness) / Math.sqrt(independentDayCount);
  return { sign: Math.sign(r), pValue: computeNormalPValue(correctForSkewness(z, skewness)) };
}
