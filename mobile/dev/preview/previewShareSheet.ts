import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/types';

/**
 * html2canvas finds a font's baseline with an inline image in a child of `body`. Tailwind's reset
 * makes that image a block, which would move all captured text down by half a line.
 */
const BASELINE_PROBE_CSS = 'body > div > img { display: inline }';

/** Downloads the picture. */
export const previewShareSheet: ShareSheet = {
  async shareView(view) {
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = BASELINE_PROBE_CSS;
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    style.remove();
    link.download = 'catch.png';
    link.click();
  },
};
