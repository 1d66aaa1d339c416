import type { Page } from '@playwright/test';

/** Replaces the page's microphone input with a pulsing tone. */
export async function allowMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    if (!navigator.mediaDevices) return;
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const tone = new OscillatorNode(context);
      const pulse = new OscillatorNode(context, { frequency: 0.9 });
      const volume = new GainNode(context, { gain: 0 });
      const output = context.createMediaStreamDestination();
      pulse.connect(volume.gain);
      tone.connect(volume).connect(output);
      tone.start();
      pulse.start();
      return output.stream;
    };
  });
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
