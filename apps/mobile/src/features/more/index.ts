export { MoreScreen } from './more-screen';
export { PrivacyPolicyScreen } from '../study-information';
