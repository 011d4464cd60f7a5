import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createValidationError } from '../errors.ts';
import type { UploadDeclaration } from './define-route.ts';
import { runMiddleware } from './run-middleware.ts';

function toUploadError(error: unknown, maxFileMegabytes: number): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = `must be at most ${maxFileMegabytes} MB`;
    return new ApiError(413, 'file_too_large', `${error.field} ${message}`, {
      fieldErrors: [{ path: error.field ?? '', code: 'file_too_large', message }],
    });
  }
  const reason = error instanceof Error ? error.message : 'unreadable';
  return new ApiError(400, 'malformed_request', `Invalid multipart body: ${reason}`);
}

/** Reads a multipart body: returns the declared files, and leaves the text parts in `request.body`. */
export async function readUpload<FileName extends string>(
  request: Request,
  response: Response,
  { fileNames, maxFileMegabytes }: UploadDeclaration<FileName>,
): Promise<Record<FileName, Buffer>> {
  const parseMultipart = multer({
    limits: { fileSize: maxFileMegabytes * 1024 * 1024, fields: 20, fieldSize: 10_000 },
  }).fields(fileNames.map((name) => ({ name, maxCount: 1 })));
  await runMiddleware(parseMultipart, request, response).catch((error: unknown) => {
    throw toUploadError(error, maxFileMegabytes);
  });

  const uploadedFiles = Object.values(request.files ?? {}).flat();
  const contentByName = Object.fromEntries(
    uploadedFiles.map((file) => [file.fieldname, file.buffer]),
  );
  const missingNames = fileNames.filter((name) => !contentByName[name]);
  if (missingNames.length > 0) {
    throw createValidationError(
      ...missingNames.map((path) => ({ path, code: 'required', message: 'file is required' })),
    );
  }
  return contentByName as Record<FileName, Buffer>;
}
