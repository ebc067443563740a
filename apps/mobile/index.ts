import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { createNativePlatform } from './src/platform/native/create-native-platform';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
