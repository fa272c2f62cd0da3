import { PDFPageProxy } from 'pdfjs-dist';
import { CSSProperties, ReactElement, useEffect, useRef, useState } from 'react';

const PIXEL_RATIO = Math.max(2, window.devicePixelRatio);

/** Has a canvas only near the viewport, so that a long document uses little memory. */
export function PdfjsPage({ page }: { page: PDFPageProxy }): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) {
      return;
    }
    const observer = new IntersectionObserver(
      entries => entries.forEach(entry => setIsNearViewport(entry.isIntersecting)),
      { root: container.parentElement, rootMargin: '100% 0px' },
    );
    observer.observe(container);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas === null) {
      return;
    }
    const viewport = page.getViewport({ scale: (canvas.clientWidth * PIXEL_RATIO) / width });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.catch(error => {
      if (error.name !== 'RenderingCancelledException') {
        throw error;
      }
    });
    return () => renderTask.cancel();
  }, [isNearViewport, page, width]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      style={{ ...pageStyle, aspectRatio: width / height }}
    >
      {isNearViewport && <canvas ref={canvasRef} style={canvasStyle} />}
    </div>
  );
}

const pageStyle: CSSProperties = { marginBottom: 10, background: '#FFFFFF' };
const canvasStyle: CSSProperties = { display: 'block', width: '100%' };
