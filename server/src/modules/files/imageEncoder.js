// The child process of `encodeImage.ts`: it converts the image on stdin to WebP on stdout. It is
// JavaScript, so that Node runs it without a loader from the source tree too.
import process from 'node:process';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

const { input, resize, webp } = JSON.parse(process.argv[2]);

sharp.cache(false);
// Each libvips thread has row buffers of its own.
sharp.concurrency(1);
try {
  const image = process.stdin.pipe(sharp(input).resize(resize).webp(webp));
  process.stdout.write(await buffer(image));
} catch (error) {
  process.stderr.write(error.message);
}
