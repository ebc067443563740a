// The acceptance environment loads this file on plain Node, and passes its exports to the tests as `serverModule`.
export * from '../../../apps/server/src/testing/enroll-participant';
export * from '../../../apps/server/src/testing/test-server';
export * from '../../../apps/server/src/testing/publish-content-files';
export * from '../../../apps/server/src/testing/pdf-text';
