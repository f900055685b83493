import type { TextFile } from '../../src/lib/dependencies';

export function downloadFile({ name, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
