/**
 * Native modules reject with an error code for expected outcomes, such as a missing event.
 * Resolves to null for `errorCodes`, and passes every other rejection on.
 */
export async function resolveNullOnErrorCode<Result>(
  promise: Promise<Result>,
  errorCodes: readonly string[],
): Promise<Result | null> {
  try {
    return await promise;
  } catch (error) {
    const hasCode = typeof error === 'object' && error !== null && 'code' in error;
    if (hasCode && errorCodes.some((code) => code === error.code)) return null;
    throw error;
  }
}
