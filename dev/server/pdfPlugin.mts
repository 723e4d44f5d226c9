import type { IncomingMessage, ServerResponse } from 'node:http';
import { basename, join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

import type { Route } from '@playwright/test';
import type { Connect, Plugin } from 'vite';

import { getChromiumLaunchOptions } from './chromium.mts';

const FONT_DIRECTORY = join(import.meta.dirname, '../../assets/fonts');
/** The URL against which the document resolves its fonts. `fulfillRequest` answers for it. */
const DOCUMENT_URL = 'http://localhost/';

/** Serves the app's fonts, and an empty page for every other URL. */
function fulfillRequest(route: Route): Promise<void> {
  const fileName = basename(route.request().url());
  return fileName.endsWith('.ttf')
    ? route.fulfill({ path: join(FONT_DIRECTORY, fileName) })
    : route.fulfill({ contentType: 'text/html', body: '' });
}

async function printPdf(html: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', route => fulfillRequest(route).catch(() => route.abort()));
    await page.goto(DOCUMENT_URL);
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
