import { PDFPageProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { CSSProperties, ReactElement, UIEvent, useEffect, useEffectEvent, useState } from 'react';
import { PdfViewProps } from '../../../src/types/services/views';
import { PdfjsPage } from './PdfjsPage';

// Decoders for scans, and fonts that a PDF does not embed. The production build omits them.
const PACKAGE_URL = new URL('../..', new URL(workerUrl, location.origin));
const RESOURCE_URLS = {
  cMapUrl: `${PACKAGE_URL}cmaps/`,
  standardFontDataUrl: `${PACKAGE_URL}standard_fonts/`,
  wasmUrl: `${PACKAGE_URL}wasm/`,
};

async function loadPages(
  source: { url: string; password?: string },
  signal: AbortSignal,
): Promise<PDFPageProxy[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  signal.throwIfAborted();
  GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = getDocument({ ...source, ...RESOURCE_URLS });
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

export function PdfjsView({
  url,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  const handleLoad = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onLoad(loadedPages.length);
  });
  const handleError = useEffectEvent((error: Error) => {
    onError(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable');
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadPages({ url, password }, signal).then(
      loadedPages => !signal.aborted && handleLoad(loadedPages),
      error => !signal.aborted && handleError(error),
    );
    return () => {
      controller.abort();
      setPages([]);
    };
  }, [url, password]);

  function handleScroll({ currentTarget }: UIEvent<HTMLElement>): void {
    const { top, height } = currentTarget.getBoundingClientRect();
    const pageIndex = [...currentTarget.children].findLastIndex(
      page => page.getBoundingClientRect().top <= top + height / 2,
    );
    onPageChange(Math.max(0, pageIndex) + 1);
  }

  return (
    <div role="document" aria-label="PDF" tabIndex={0} onScroll={handleScroll} style={listStyle}>
      {pages.map(page => (
        <PdfjsPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}

const listStyle: CSSProperties = { flex: '1 1 0', minHeight: 0, overflowY: 'auto' };
