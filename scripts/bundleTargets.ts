import path from 'node:path';

import { PROJECT_ROOT } from './projectPaths';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BYTECODE_MB = 5.3;

/** The source map and the bytecode have this path plus `.map` and `.hbc`. */
export function getBundlePath(platform: string): string {
  return path.join(PROJECT_ROOT, 'build', platform, 'index.bundle');
}
