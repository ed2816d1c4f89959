import { ApiError } from '@kosmark/domain';

export function createDuplicateCodeError(code: string): ApiError {
  return new ApiError('duplicate_code', `code ${JSON.stringify(code)} belongs to another project`);
}
