import type { Tone } from '../../styles/tokens';
import { formatNumber } from '../../utils/money';
import type { IconName } from '../common/Icon';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
const FILE_ICONS: [pattern: RegExp, icon: IconName, tone: Tone][] = [
  [/^image\//, 'image-outline', 'teal'],
  [/^video\//, 'play-box-outline', 'violet'],
  [/^audio\//, 'waveform', 'violet'],
  [/pdf$/, 'file-pdf-box', 'error'],
  [/csv|excel|spreadsheet/, 'file-table-outline', 'success'],
  [/zip|compressed/, 'folder-zip-outline', 'warning'],
];

export function getFileIcon(contentType: string): { icon: IconName; tone: Tone } {
  const match = FILE_ICONS.find(([pattern]) => pattern.test(contentType));
  return { icon: match?.[1] ?? 'file-document-outline', tone: match?.[2] ?? 'info' };
}

export function isRasterImage(contentType: string): boolean {
  return /^image\/(avif|gif|heic|jpeg|png|webp)$/.test(contentType);
}

/** Whether the server sends this type for display, not as a download. */
export function isViewable(contentType: string): boolean {
  return (
    isRasterImage(contentType) ||
    /^(audio\/|video\/|application\/pdf$|text\/plain$)/.test(contentType)
  );
}

export function formatFileSize(sizeBytes: number): string {
  const exponent = Math.floor(Math.log2(Math.max(1, sizeBytes)) / 10);
  const unitIndex = Math.min(exponent, SIZE_UNITS.length - 1);
  const size = sizeBytes / 1024 ** unitIndex;
  return `${formatNumber(size, size < 10 ? 1 : 0)} ${SIZE_UNITS[unitIndex]}`;
}

/** Splits "offer.pdf" into "offer" and ".pdf". The extension may be empty. */
export function splitExtension(name: string): [stem: string, extension: string] {
  const extension = /.(\.[a-z][a-z0-9]{0,7})$/i.exec(name)?.[1] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}
