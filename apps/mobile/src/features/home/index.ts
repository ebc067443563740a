export { HomeScreen } from './home-screen';
export { getHomeSummary } from './home-summary';
