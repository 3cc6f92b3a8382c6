import type { Sharing } from '@/context/device';

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** A desktop browser has no share sheet, so everything is downloaded; a PDF as the HTML that a phone would render. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadFile('shared.txt', text),
  shareFile: async ({ fileName, content, encoding }) =>
    downloadFile(
      fileName,
      encoding === 'utf8' ? content : Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)),
    ),
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html),
};
