import 'expo';
import '@expo/metro-runtime';
import { createRoot } from 'react-dom/client';
import { startPhone } from './src/phone/start-phone';
import { Workbench } from './src/workbench/workbench';

// The workbench embeds this same page with `?phone`, so that the app's window has the phone's size.
const parameters = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (parameters.has('phone')) {
  void startPhone(root).then((phone) => {
    window.phone = phone;
    if (!parameters.has('manual-launch')) phone.launchApp();
  });
} else {
  root.render(<Workbench />);
}
