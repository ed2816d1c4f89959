import { ApiError } from '@kosmark/domain';
import { findRejection } from '../application/deliverRecord';

describe('findRejection', () => {
  test.each(['forbidden', 'validation_failed', 'id_conflict', 'file_too_large'])(
    'treats %s as definite',
    code => expect(findRejection(new ApiError(code, 'refused'))).toBe(code),
  );

  test.each(['checksum_mismatch', 'rate_limited', 'internal_error', 'unauthorized'])(
    'treats %s as a failed attempt',
    code => expect(findRejection(new ApiError(code, 'refused'))).toBeNull(),
  );

  test('reports an invalid replacesUpdateId as already_replaced', () => {
    const error = new ApiError('validation_failed', 'refused', { field: 'replacesUpdateId' });

    expect(findRejection(error)).toBe('already_replaced');
  });
});
