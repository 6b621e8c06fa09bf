import { pdfjsVersion } from './pdfjsAssets';

/**
 * The script of the viewer page. It draws to canvases only: no text layer, links, forms or PDF
 * scripts. Only pages near the viewport hold pixels, which bounds a long document's memory.
 *
 * The page starts as `unsupported`, and so stays that way in a web view that cannot parse this.
 */
export const viewerScript = `
// Relative, so that the page also works behind a proxy that adds a path prefix.
const assetBaseUrl = new URL('../../pdfjs/${pdfjsVersion}/', location.href).href;
// About 200 dpi for A4, which stays sharp when zoomed and is within iOS's canvas limit.
const pixelsPerPage = 4000000;
const stopCallbacks = new Map();
// The download is complete before pdf.js parses it, so an exception of its worker is the file's.
const statesByErrorName = {
  PasswordException: 'encrypted',
  InvalidPDFException: 'corrupt',
  UnknownErrorException: 'corrupt',
  NotFoundError: 'removed',
  // pdf.js uses syntax or a global that this web view lacks.
  SyntaxError: 'unsupported',
  ReferenceError: 'unsupported',
};

function showError(error) {
  const state = statesByErrorName[error?.name];
  if (!state) console.error(error);
  document.body.className = state ?? 'failed';
}

function drawPage(page, container) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(pixelsPerPage / (width * height)) });
  const canvas = container.appendChild(document.createElement('canvas'));
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const renderTask = page.render({ canvas, viewport });
  renderTask.promise.then(
    () => container.setAttribute('aria-busy', 'false'),
    error => error.name === 'RenderingCancelledException' || showError(error),
  );
  stopCallbacks.set(page, () => {
    renderTask.cancel();
    canvas.width = canvas.height = 0;
    canvas.remove();
    page.cleanup();
  });
}

function addPage(page, pageCount) {
  const { width, height } = page.getViewport({ scale: 1 });
  const container = document.querySelector('main').appendChild(document.createElement('div'));
  container.style.aspectRatio = width + ' / ' + height;
  container.setAttribute('role', 'img');
  container.setAttribute('aria-label', page.pageNumber + ' / ' + pageCount);
  const updatePage = entries => {
    stopCallbacks.get(page)?.();
    stopCallbacks.delete(page);
    container.setAttribute('aria-busy', 'true');
    if (entries[entries.length - 1].isIntersecting) drawPage(page, container);
  };
  new IntersectionObserver(updatePage, { rootMargin: '50%' }).observe(container);
}

async function downloadDocument() {
  const response = await fetch(document.querySelector('a').href);
  if (response.ok) return response.arrayBuffer();
  const errorName = response.status === 404 ? 'NotFoundError' : 'NetworkError';
  throw new DOMException('The download returned status ' + response.status, errorName);
}

async function showDocument() {
  const [pdfjs, data] = await Promise.all([import(assetBaseUrl + 'pdf.min.mjs'), downloadDocument()]);
  pdfjs.GlobalWorkerOptions.workerSrc = assetBaseUrl + 'pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({
    data,
    enableXfa: false,
    useSystemFonts: false,
    cMapUrl: assetBaseUrl,
    iccUrl: assetBaseUrl,
    standardFontDataUrl: assetBaseUrl,
    wasmUrl: assetBaseUrl,
  }).promise;
  document.body.className = 'ready';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    addPage(await pdf.getPage(pageNumber), pdf.numPages);
  }
}

// The newest function that pdf.js calls without a polyfill: Chrome 119, Safari 17.4.
if (Promise.withResolvers) {
  // The script precedes the sections, so the state changes before any of them is drawn.
  document.body.className = 'loading';
  document.addEventListener('DOMContentLoaded', () => {
    document.querySelector('button').addEventListener('click', () => location.reload());
    showDocument().catch(showError);
  });
}
`;
