import { createRoot } from 'react-dom/client';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../src/app/App';
import { completeReactNativeWeb } from './preview/completeReactNativeWeb';
import { createPreviewServices } from './preview/createPreviewServices';
import { DevControls } from './preview/DevControls';
import { parsePreviewParameters } from './preview/parameters';

const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

completeReactNativeWeb();

// Fonts load with the page, as on a phone, so that the preview works offline afterwards.
await Promise.all([...document.fonts].map(font => font.load()));

const parameters = parsePreviewParameters(location.search);
const servicesStartMs = performance.now();
const services = createPreviewServices(parameters);
// The benchmark subtracts this, since a phone does not generate its data at start-up.
performance.measure('createServices', { start: servicesStartMs });

const root = createRoot(document.getElementById('root')!);

function renderPreview(): void {
  const { fontScale } = parsePreviewParameters(location.search);
  root.render(
    <>
      <main className="phone">
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={PHONE_INSETS}>
            <App services={services} fontScale={fontScale} />
          </SafeAreaInsetsContext>
        </SafeAreaProvider>
      </main>
      <DevControls />
    </>,
  );
}

renderPreview();
// As on a phone, the font scale can change while the app runs.
addEventListener('popstate', renderPreview);
