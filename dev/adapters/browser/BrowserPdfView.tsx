import { range } from 'es-toolkit';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/shared/application/ports';
import './pdfView.css';

const RENDER_SCALE = 2;

async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const { width, height } = viewport;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(uri).promise;
  const pages = range(pdf.numPages).map(index => renderPage(pdf, index + 1));
  return Promise.all(pages).finally(() => pdf.destroy());
}

export function BrowserPdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...pages);
    onPageChange(1, pages.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      pages => {
        if (isCurrent) {
          showPages(pages);
        }
      },
      () => {
        if (isCurrent) {
          reportError();
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function reportVisiblePage(container: HTMLDivElement): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount: pageCount } = container;
    const scrolledFraction = scrollTop / (scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledFraction * (pageCount - 1)), pageCount);
  }

  return (
    <div
      ref={containerRef}
      className="pdf-view"
      data-testid="pdf-view"
      onScroll={event => reportVisiblePage(event.currentTarget)}
    />
  );
}
