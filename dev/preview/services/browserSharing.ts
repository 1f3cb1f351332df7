import type { SharedFile, Sharing } from '@services/AppServices';

function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  shareText: (text) =>
    downloadFile({ fileName: 'shared-text.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
};
