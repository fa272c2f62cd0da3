import { createRef } from 'react';
import { Root } from 'react-dom/client';
import { loadFonts } from '../browser/fonts';
import { ControlPanel } from './ControlPanel';
import './frame.css';

export async function renderFrame(root: Root): Promise<void> {
  const iframeRef = createRef<HTMLIFrameElement>();
  await loadFonts();
  root.render(
    <main className="frame-page">
      <iframe ref={iframeRef} title="Daybinder" src={`/index.html${location.search}`} />
      <ControlPanel getPreview={() => iframeRef.current?.contentWindow?.preview} />
    </main>,
  );
}
