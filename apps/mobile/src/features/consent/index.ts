export { ConsentDocumentText } from './consent-document-text';
export { ConsentFlow } from './consent-flow';
export { getSignedProgress, type ConsentProgress } from './consent-progress';
export { DocumentLoadingScreen } from './document-loading-screen';
export { OnlineConsentFlow } from './online-consent-flow';
export { useConsentDocument } from './use-consent-document';
