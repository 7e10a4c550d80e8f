import type { SharedFile, SystemDialogs } from './memoryExports';

function openInNewTab(text: string, mimeType: string): void {
  const blob = new Blob([text], { type: `${mimeType};charset=utf-8` });
  window.open(URL.createObjectURL(blob));
}

function downloadFile({ path, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** A report opens in a tab, ready for the browser's Print. Other files download, and text opens in a tab. */
export const browserDialogs: SystemDialogs = {
  onFileShared: file =>
    file.mimeType === 'application/pdf'
      ? openInNewTab(file.text, 'text/html')
      : downloadFile(file),
  onTextShared: text => openInNewTab(text, 'text/plain'),
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
