import './preview.css';

import { useWindowDimensions } from 'react-native';

import { App } from '@/App';

import { Panel } from './Panel';
import type { PreviewServices } from './previewServices';

/** The breakpoint of the frame in preview.css. */
const MIN_FRAMED_WINDOW_WIDTH = 760;

// A component of its own, because rendering `App` again remounts the navigator.
function PanelInWideWindow({ services }: { services: PreviewServices }) {
  const { width } = useWindowDimensions();
  return width >= MIN_FRAMED_WINDOW_WIDTH && <Panel services={services} />;
}

/** Shows the app in a phone-sized frame beside the panel, or alone in a narrow window. */
export function Preview({ services }: { services: PreviewServices }) {
  return (
    <div className="preview">
      <main className="phone">
        <App services={services} />
      </main>
      <PanelInWideWindow services={services} />
    </div>
  );
}
