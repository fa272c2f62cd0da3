import { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';

// Vite's configuration can import only ES modules, and dev/node is CommonJS for Jest.
const { createChromiumRenderer }: typeof import('../node/chromiumRenderer') = requireTypeScript(
  '../node/chromiumRenderer',
  import.meta.url,
);

const points = z.number().nonnegative();
const printRequestSchema = z.object({
  html: z.string(),
  layout: z.object({
    width: points,
    height: points,
    margins: z.object({ top: points, right: points, bottom: points, left: points }),
  }),
});

/** Serves `POST /print`, because a page cannot print HTML to a PDF file by itself. */
export function createPrintPlugin(): Plugin {
  const renderer = createChromiumRenderer();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST' || request.headers['sec-fetch-site'] !== 'same-origin') {
      response.writeHead(403).end('/print accepts same-origin POST requests only');
      return;
    }
    const { html, layout } = printRequestSchema.parse(await json(request));
    const pdf = await renderer.renderPdf(html, layout);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  }

  function addEndpoint(server: PreviewServer | ViteDevServer): void {
    server.middlewares.use('/print', (request, response, next) => {
      handleRequest(request, response).catch(next);
    });
    server.httpServer?.once('close', renderer.close);
  }

  return { name: 'print', configureServer: addEndpoint, configurePreviewServer: addEndpoint };
}
