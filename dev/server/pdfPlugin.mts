import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { Connect, Plugin } from 'vite';

import { getChromiumLaunchOptions } from './chromium.mts';

const FONT_DIRECTORY_URL = new URL('../../assets/fonts/', import.meta.url).href;

async function printPdf(html: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    // The content keeps this URL, against which it resolves its font files.
    await page.goto(FONT_DIRECTORY_URL);
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

function handlePdfRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: Connect.NextFunction,
): void {
  // Another site cannot send this content type without passing a CORS preflight.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'text/html') {
    response.writeHead(400).end('expected a POST request with content type text/html');
    return;
  }
  readText(request)
    .then(printPdf)
    .then(pdf => response.writeHead(200, { 'content-type': 'application/pdf' }).end(pdf))
    .catch(next);
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/render-pdf', handlePdfRequest);
}

/** Answers `POST /render-pdf`, whose body is HTML, with a PDF that the local Chromium prints. */
export function createPdfPlugin(): Plugin {
  return { name: 'wend:pdf', configureServer: addPdfRoute, configurePreviewServer: addPdfRoute };
}
