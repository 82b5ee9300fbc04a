// Plain JavaScript, so that a worker thread can load it from the sources as well as from the bundle.
import { parentPort, workerData } from "node:worker_threads";
import { PDFiumLibrary } from "@hyzyla/pdfium";

const { file, pageIndex, sidePx } = workerData;
const document = await (await PDFiumLibrary.init()).loadDocument(file);
const page = document.getPage(pageIndex);
const { originalWidth, originalHeight } = page.getOriginalSize();
const { data, width, height } = await page.render({ scale: sidePx / Math.max(originalWidth, originalHeight) });
parentPort.postMessage({ pages: document.getPageCount(), pixels: data, width, height });
