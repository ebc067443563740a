/** Returns the tests that the Benjamini-Hochberg procedure rejects at `falseDiscoveryRate`, by ascending p-value. */
export function selectDiscoveries<Test extends { pValue: number }>(tests: Test[], falseDiscoveryRate: number): Test[] {
  const sortedTests = [...tests].sort((first, second) => first.pValue - second.pValue);
  const discoveryCount = sortedTests.reduce(
    (count, { pValue }, index) => (pValue <= (falseDiscoveryRate * (index + 1)) / tests.length ? index + 1 : count),
    0,
  );
  return sortedTests.slice(0, discoveryCount);
}
