import type { UploadRequest, UploadResponse } from '@/context/device';

/** Posts with XMLHttpRequest, because fetch reports no upload progress. */
export function uploadBytes({ url, headers, bytes, signal, onProgress }: UploadRequest): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = (event) => onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} failed with a network error`));
    request.ontimeout = () => reject(new Error(`POST ${url} timed out`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(bytes);
  });
}
