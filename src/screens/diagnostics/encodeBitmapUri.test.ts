import { execFileSync } from 'node:child_process';
import { encodeBitmapUri } from './encodeBitmapUri';

test('a decoder reads back the pixels in their order and colours', () => {
  const pixels = [1, 0, 0, 0, 1, 0, 0, 0, 1, 0.2, 0.4, 0.6];
  const uri = encodeBitmapUri(new Float32Array(pixels), 2, 2);

  const input = Buffer.from(uri.replace('data:image/bmp;base64,', ''), 'base64');
  const output = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'];
  const decoded = execFileSync('ffmpeg', ['-v', 'error', '-f', 'bmp_pipe', '-i', '-', ...output], { input });
  expect([...decoded]).toEqual(pixels.map((value) => Math.round(value * 255)));
});
