import { listRouteNames } from '../../apps/mobile/src/testing/list-route-names';
import { listFeatures, loadScenarios } from './scenario';

test('every route has a screenshot scenario, and every scenario has a route', async () => {
  const scenarios = (await Promise.all(listFeatures().map(loadScenarios))).flat();

  expect(new Set(scenarios.map(({ route }) => route))).toEqual(new Set(listRouteNames()));
});
