import type { FileSharer } from '@/adapters/file-sharer';
import axios from 'axios';

/** A browser has no share sheet, so the file is saved as a download. */
export function createBrowserFileSharer(): FileSharer {
  const link = document.createElement('a');
  return {
    async downloadFile({ url, headers, fileName, signal, onProgress }) {
      const response = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      link.download = fileName;
      return URL.createObjectURL(response.data);
    },
    async shareCsvFile(uri) {
      link.href = uri;
      link.click();
    },
    deleteDownloads: () => URL.revokeObjectURL(link.href),
  };
}
