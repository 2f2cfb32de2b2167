import './preview.css';

import { useWindowDimensions } from 'react-native';

import { App } from '@/App';

import { Panel } from './Panel';
import type { PreviewServices } from './previewServices';

const MIN_FRAMED_WINDOW_WIDTH = 760;

/** Shows the app in a phone-sized frame beside the panel, or alone in a narrow window. */
export function Preview({ services }: { services: PreviewServices }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;

  return (
    <div className={isFramed ? 'preview preview-framed' : 'preview'}>
      <main className="phone">
        <App services={services} />
      </main>
      {isFramed && <Panel services={services} />}
    </div>
  );
}
