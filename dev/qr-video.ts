import { Buffer } from 'node:buffer';
import { encode } from 'uqr';

const FRAME_SIZE = 480;
const QUIET_ZONE_MODULES = 28;
const LUMA = { black: 16, white: 235 };
const NEUTRAL_CHROMA = 128;

/** A one-frame Y4M video of `text` as a QR code, for Chromium's `--use-file-for-fake-video-capture`. */
export function createQrVideo(text: string): Buffer {
  const { data: modules, size: moduleCount } = encode(text, { border: QUIET_ZONE_MODULES });
  const toModuleIndex = (pixel: number): number => Math.floor(pixel * moduleCount / FRAME_SIZE);
  const lumaPlane = Buffer.alloc(FRAME_SIZE ** 2);
  for (let y = 0; y < FRAME_SIZE; y++) {
    for (let x = 0; x < FRAME_SIZE; x++) {
      lumaPlane[y * FRAME_SIZE + x] = modules[toModuleIndex(y)]?.[toModuleIndex(x)]
        ? LUMA.black
        : LUMA.white;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([
    header,
    lumaPlane,
    Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA),
  ]);
}
