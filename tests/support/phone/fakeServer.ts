interface ServerError {
  httpStatus: number;
  status: string;
  reason?: string;
}

export const INTERNAL_ERROR: ServerError = { httpStatus: 500, status: 'INTERNAL' };
export const OUTSIDE_AREA_ERROR: ServerError = { httpStatus: 403, status: 'PERMISSION_DENIED', reason: 'outsideArea' };
const UNKNOWN_MEDIA_ERROR: ServerError = { httpStatus: 400, status: 'INVALID_ARGUMENT', reason: 'unknownMedia' };
const UNAUTHENTICATED_ERROR: ServerError = { httpStatus: 401, status: 'UNAUTHENTICATED' };

function createErrorResponse({ httpStatus, status, reason }: ServerError) {
  return { status: httpStatus, json: { error: { status, message: status, details: reason && { reason } } } };
}

/** uploadMedia and submitComplaint in memory, with the wire format of the real functions. */
export function createFakeServer({ isIdempotent = true } = {}) {
  const uploads: { url: string; callerId: string; content: string }[] = [];
  const complaints: { callerId: string; note: string; photos: string[]; capturedAt: string; sentAt: string }[] = [];
  /** The error with which the server answers a complaint, by the complaint's note. */
  const errors = new Map<string, ServerError>();
  const responses = new Map();
  let uploadCount = 0;

  function respondOnce(requestId: string, createResponse) {
    const response = responses.get(requestId) ?? createResponse();
    if (isIdempotent && response.status === 200) responses.set(requestId, response);
    return response;
  }

  function uploadMedia(callerId: string, requestId: string, content: string) {
    return respondOnce(requestId, () => {
      uploadCount += 1;
      const url = `media:${uploadCount}`;
      uploads.push({ url, callerId, content });
      return { status: 200, json: { url } };
    });
  }

  function submitComplaint(callerId: string | undefined, { requestId, note, photoUrls, capturedAt, sentAt }) {
    if (!callerId) return createErrorResponse(UNAUTHENTICATED_ERROR);
    return respondOnce(requestId, () => {
      const photos = photoUrls.map((url) => uploads.find((upload) => upload.url === url)?.content);
      const error = photos.includes(undefined) ? UNKNOWN_MEDIA_ERROR : errors.get(note);
      if (error) return createErrorResponse(error);
      complaints.push({ callerId, note, photos, capturedAt, sentAt });
      return { status: 200, json: { result: { outcome: 'created', complaintId: requestId } } };
    });
  }

  return { uploads, complaints, errors, uploadMedia, submitComplaint };
}
